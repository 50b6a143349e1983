import {resolve} from 'node:path';

import {build} from 'esbuild';
import type {Browser, BrowserContext, Page} from 'playwright-core';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** Opens a blank page in which the global `script` holds the exports of each module, by the given name. */
export async function openScriptPage(
  browser: Browser | BrowserContext,
  modulePaths: Record<string, string>,
): Promise<Page> {
  const contents = Object.entries(modulePaths)
    .map(([name, path]) => `export * as ${name} from ${JSON.stringify(path)};`)
    .join('\n');
  const {outputFiles} = await build({
    stdin: {contents, resolveDir: PROJECT_DIRECTORY},
    globalName: 'script',
    bundle: true,
    write: false,
    tsconfig: resolve(PROJECT_DIRECTORY, 'tsconfig.json'),
    nodePaths: [resolve(PROJECT_DIRECTORY, 'node_modules')],
  });
  const page = await browser.newPage();
  page.on('pageerror', error => console.error(error));
  await page.addScriptTag({content: outputFiles[0].text});
  return page;
}
