import {getTemplateId} from '../../yarn/templates';
import {CROCHET_PREFIX} from './crochetSeeds';

export function getCrochetTemplateId(name: string): number {
  return getTemplateId(CROCHET_PREFIX + name);
}
