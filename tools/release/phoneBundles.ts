import {readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';

export interface PhoneBundle {
  platform: string;
  bytecodePath: string;
  assetPaths: string[];
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, {bundle: string; assets: {path: string}[]}>;
}

/** Reads the output of `npm run export`. The working directory must be the project root. */
export function readPhoneBundles(): PhoneBundle[] {
  const {fileMetadata} = readJson<ExportMetadata>('metadata.json');
  return ['ios', 'android'].map(platform => {
    const {bundle, assets} = fileMetadata[platform];
    return {
      platform,
      bytecodePath: path.join(OUTPUT_DIRECTORY, bundle),
      assetPaths: assets.map(asset => path.join(OUTPUT_DIRECTORY, asset.path)),
      sourcePaths: readJson<{sources: string[]}>(`${bundle}.map`).sources.map(source =>
        source.replace(/^\//, ''),
      ),
    };
  });
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}
