// Solves the clips named on the command line, or all of them, and writes them to src/engine/clips.
import {writeFileSync} from 'node:fs';

import {getClipPath, getInputHash, getScriptPath, listClipIds} from './clipFiles';
import type {BuiltClip} from './solver/ClipBuilder';

async function writeClip(clipId: string): Promise<void> {
  const {buildClip}: {buildClip: () => BuiltClip} = await import(getScriptPath(clipId));
  const {clip, problems} = buildClip();
  const json = JSON.stringify({inputHash: getInputHash(clipId), ...clip});
  writeFileSync(getClipPath(clipId), `${json}\n`);
  console.log(`${clipId}: ${Math.round(json.length / 1024)} KB`);
  problems.forEach(problem => console.error(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

async function writeClips(clipIds: string[]): Promise<void> {
  for (const clipId of clipIds) await writeClip(clipId);
}

const requestedIds = process.argv.slice(2);
void writeClips(requestedIds.length > 0 ? requestedIds : listClipIds());
