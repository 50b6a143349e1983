import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {launchBrowser} from '../browser/launchBrowser';
import {openScriptPage} from './openScriptPage';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../src/assets/looks');

async function buildSwatches(): Promise<void> {
  const browser = await launchBrowser();
  try {
    const page = await openScriptPage(browser, {swatches: resolve(__dirname, 'swatchPage.ts')});
    const dataUrls = await page.evaluate<Record<string, string>>('script.swatches.renderSwatches()');
    for (const [look, dataUrl] of Object.entries(dataUrls)) {
      writeFileSync(resolve(OUTPUT_DIRECTORY, `${look}.jpg`), dataUrl.split(',')[1], 'base64');
    }
  } finally {
    await browser.close();
  }
}

void buildSwatches();
