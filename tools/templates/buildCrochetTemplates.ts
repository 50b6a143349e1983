// The second half of `npm run templates`.
import {CROCHET_TEMPLATES} from '@engine/yarn/templates';

import {listCrochetSamples} from './crochetSamples';
import {writeTemplates} from './templateFiles';

void writeTemplates('crochet/yarn/templates.json', CROCHET_TEMPLATES, listCrochetSamples());
