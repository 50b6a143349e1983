import {randomUUID} from 'node:crypto';
import {open, unlink, type FileHandle} from 'node:fs/promises';
import path from 'node:path';

/** The file is unlinked before it holds data, so the system frees it even if the process is killed. */
export async function withTemporaryFile<Result>(
  directory: string,
  runTask: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(directory, `purlscope-${randomUUID()}.tmp`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    await unlink(filePath);
    return await runTask(file);
  } finally {
    await file.close();
  }
}

/** `FileHandle.readFile` starts at the file position, which is at the end after a write. */
export async function readWholeFile(file: FileHandle): Promise<Buffer> {
  const {size} = await file.stat();
  return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
}
