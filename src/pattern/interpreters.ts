import type {Interpreter} from './interpreter';
import {knitInterpreter} from './knit/knitInterpreter';
import type {Craft} from './model';

const INTERPRETERS: Partial<Record<Craft, Interpreter>> = {knit: knitInterpreter};

export function getInterpreter(craft: Craft): Interpreter {
  return INTERPRETERS[craft]!;
}
