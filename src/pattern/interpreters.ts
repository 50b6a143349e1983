import {crochetInterpreter} from './crochet/crochetInterpreter';
import type {Interpreter} from './interpreter';
import {knitInterpreter} from './knit/knitInterpreter';
import type {Craft} from './model';

const INTERPRETERS: Record<Craft, Interpreter> = {knit: knitInterpreter, crochet: crochetInterpreter};

export function getInterpreter(craft: Craft): Interpreter {
  return INTERPRETERS[craft];
}
