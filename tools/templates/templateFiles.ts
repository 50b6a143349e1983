import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {format, resolveConfig} from 'prettier';

import type {Template} from '@engine/yarn/templates';

import {getTemplateInputHash} from './inputHashes';
import {optimizeTemplates} from './optimizeTemplates';
import {SampleFabric} from './SampleFabric';
import type {Sample} from './samples';

export async function writeJson(enginePath: string, value: unknown): Promise<void> {
  const filepath = resolve(__dirname, '../../src/engine', enginePath);
  writeFileSync(
    filepath,
    await format(JSON.stringify(value), {...(await resolveConfig(filepath)), filepath}),
  );
}

/** Optimizes `templates` on `samples`, and writes them to a path under src/engine. */
export function writeTemplates(
  enginePath: string,
  templates: readonly Template[],
  samples: Sample[],
): Promise<void> {
  const optimized = optimizeTemplates(samples.map(sample => new SampleFabric(sample)));
  const coefficients = Object.fromEntries(templates.map(({name}) => [name, optimized[name]]));
  return writeJson(enginePath, {inputHash: getTemplateInputHash(templates, samples), coefficients});
}
