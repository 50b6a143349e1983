import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {build} from 'esbuild';

import {launchBrowser} from '../browser/launchBrowser';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../src/assets/looks');

async function buildSwatches(): Promise<void> {
  const {outputFiles} = await build({
    entryPoints: [resolve(__dirname, 'swatchPage.ts')],
    globalName: 'swatchPage',
    bundle: true,
    write: false,
  });
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    await page.addScriptTag({content: outputFiles[0].text});
    const dataUrls = await page.evaluate<Record<string, string>>('swatchPage.renderSwatches()');
    for (const [look, dataUrl] of Object.entries(dataUrls)) {
      writeFileSync(resolve(OUTPUT_DIRECTORY, `${look}.jpg`), dataUrl.split(',')[1], 'base64');
    }
  } finally {
    await browser.close();
  }
}

void buildSwatches();
