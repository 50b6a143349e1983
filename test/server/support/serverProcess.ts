import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const REPOSITORY_ROOT = path.join(__dirname, '../../..');

export function buildServer() {
  execFileSync('npm', ['run', 'build', '--workspace', 'server'], {cwd: REPOSITORY_ROOT});
}

/** Runs Node with `nodeArgs` and resolves once the process logs the address that it listens at. */
export async function startServerProcess(nodeArgs: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, nodeArgs, {
    cwd: REPOSITORY_ROOT,
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const lines = createInterface({input: child.stdout});
  const url = await new Promise<string>((resolve, reject) => {
    lines.on('line', line => {
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
    exitCode.then(code => reject(new Error(`Server exited with code ${code} before listening`)));
  });
  lines.close();
  child.stdout.resume();
  return {
    child,
    url,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
