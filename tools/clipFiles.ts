import {createHash} from 'node:crypto';
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';

import {buildSync} from 'esbuild';

const SCRIPT_DIRECTORY = join(__dirname, 'choreography/clips');

export function listClipIds(): string[] {
  return readdirSync(SCRIPT_DIRECTORY).map(fileName => basename(fileName, '.ts'));
}

export function getScriptPath(clipId: string): string {
  return join(SCRIPT_DIRECTORY, `${clipId}.ts`);
}

export function getClipPath(clipId: string): string {
  return join(__dirname, '../src/engine/clips', `${clipId}.json`);
}

/** Hashes the project code that a clip's script runs, without its comments and formatting. */
export function getInputHash(clipId: string): string {
  const {outputFiles} = buildSync({
    entryPoints: [getScriptPath(clipId)],
    bundle: true,
    external: ['three'],
    format: 'esm',
    // Minified names depend on the letter frequency of every imported file, its unused code included.
    minifyIdentifiers: false,
    minifySyntax: true,
    minifyWhitespace: true,
    write: false,
  });
  return createHash('sha256').update(outputFiles[0].contents).digest('hex').slice(0, 16);
}
