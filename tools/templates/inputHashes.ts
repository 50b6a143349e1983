// Hashes of what decides each generated file: the fitting code, and what the engine computes for it.
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {transformSync} from 'esbuild';

import {createKnitPiece} from '@engine/piece/createPiece';
import {COEFFICIENT_STRIDE, type Template} from '@engine/yarn/templates';

import {getTerms, measureSize} from './fitStitchSizes';
import {createSeedTable} from './optimizeTemplates';
import {SampleFabric} from './SampleFabric';
import {listSamples, type Sample} from './samples';

/** Leaves out the comments and formatting of `fileName`, and the last digits of `values`. */
function hashInputs(fileName: string, values: unknown): string {
  const source = readFileSync(join(__dirname, fileName), 'utf8');
  const {code} = transformSync(source, {loader: 'ts', minifySyntax: true, minifyWhitespace: true});
  const roundNumber = (_: string, value: unknown): unknown =>
    typeof value === 'number' ? Math.round(value * 10) : value;
  return createHash('sha256')
    .update(code)
    .update(JSON.stringify(values, roundNumber))
    .digest('hex')
    .slice(0, 16);
}

/** Covers the layout through the sizes that it gives the samples at the prior terms. */
export function getSizeInputHash(): string {
  const samples = listSamples().filter(({part, isRandom}) => !isRandom && !part.sections[0].isCircular);
  return hashInputs(
    'fitStitchSizes.ts',
    samples.map(({part}) => measureSize(createKnitPiece(part).piece!.layout.graph, getTerms())),
  );
}

/** Covers the samples, their layout, the seeds and the energy through the optimizer's first gradient. */
export function getTemplateInputHash(templates: readonly Template[], samples: Sample[]): string {
  const seeds = createSeedTable();
  const gradients = new Float64Array(seeds.length);
  const fabrics = samples.map(sample => new SampleFabric(sample));
  // The second pass has a length to compare with the rest length.
  for (const isFirstPass of [true, false])
    for (const fabric of fabrics) fabric.addGradient(seeds, isFirstPass, gradients);
  // Offsets count from the first of `templates`, so that one craft's seeds do not change the other's hash.
  const start = templates[0].coefficientOffset;
  const end = start + COEFFICIENT_STRIDE * templates.flatMap(({points}) => points).length;
  return hashInputs('optimizeTemplates.ts', [
    templates.map(template => ({...template, coefficientOffset: template.coefficientOffset - start})),
    Array.from(gradients.subarray(start, end)),
  ]);
}
