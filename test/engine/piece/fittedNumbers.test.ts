import sizes from '@engine/layout/stitchSizes.json';
import {KNIT_TEMPLATES} from '@engine/yarn/templates';
import templates from '@engine/yarn/templates.json';

import {getSizeInputHash, getTemplateInputHash} from '../../../tools/templates/inputHashes';
import {listSamples} from '../../../tools/templates/samples';

test('the size terms are those of the current layout; else run `npm run templates -- SWATCHES.json`', () => {
  expect(sizes.inputHash).toBe(getSizeInputHash());
});

test('the templates are those of the current samples and optimizer; else run `npm run templates`', () => {
  expect(templates.inputHash).toBe(getTemplateInputHash(KNIT_TEMPLATES, listSamples()));
});
