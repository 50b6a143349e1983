import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Browser} from 'playwright-core';
import {z} from 'zod';
import {LANGUAGES} from '@constants/languages';
import {launchBrowser} from '../browser/launchBrowser';
import {openApp, VIEWPORTS, type OpenAppOptions, type ViewportName} from '../browser/openApp';
import startPreview from '../browser/startPreview';
import type {Scene} from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_DURATION_MS = 700;
const SCHEMES = ['light', 'dark'] as const;

const {values: options} = parseArgs({
  options: {
    feature: {type: 'string'},
    scene: {type: 'string', default: ''},
    size: {type: 'string'},
    scheme: {type: 'string'},
    language: {type: 'string'},
    'pixel-ratio': {type: 'string', default: '2'},
    'font-scale': {type: 'string', default: '1'},
    output: {type: 'string', default: 'screenshots'},
  },
});

async function captureScreenshots(): Promise<void> {
  const scenes = loadScenes();
  const sizes = parseList(options.size, Object.keys(VIEWPORTS) as ViewportName[]);
  const schemes = parseList(options.scheme, SCHEMES) ?? SCHEMES;
  const languages = parseList(options.language, LANGUAGES) ?? LANGUAGES;
  const variants = schemes.flatMap(scheme => languages.map(language => ({scheme, language})));
  await startPreview();
  const browser = await launchBrowser();
  try {
    for (const scene of scenes) {
      for (const size of sizes ?? (['phone', 'small', ...(scene.extraSizes ?? [])] as const)) {
        for (const variant of variants) await captureScene(browser, scene, {size, ...variant});
      }
    }
  } finally {
    await browser.close();
  }
}

function loadScenes(): Scene[] {
  const features = readdirSync(SCENE_DIRECTORY).map(fileName => path.parse(fileName).name);
  const scenes = (parseList(options.feature, features) ?? features).flatMap(feature => {
    const featureScenes: Scene[] = require(path.join(SCENE_DIRECTORY, feature)).scenes;
    return featureScenes
      .filter(scene => new RegExp(options.scene).test(scene.name))
      .map(scene => ({...scene, name: `${feature}-${scene.name}`}));
  });
  if (scenes.length === 0) throw new Error(`No scene name matches --scene=${options.scene}`);
  return scenes;
}

/** A scene that fails is still captured, and sets the exit code. */
async function captureScene(browser: Browser, scene: Scene, variant: OpenAppOptions): Promise<void> {
  const outputPath = path.join(
    options.output,
    `${scene.name}.${variant.size}.${variant.scheme}.${variant.language}.png`,
  );
  const app = await openApp(browser, {
    ...scene,
    ...variant,
    pixelRatio: Number(options['pixel-ratio']),
    fontScale: Number(options['font-scale']),
  });
  await scene.arrange(app).catch((error: Error) => app.errors.push(error.message));
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
  // On a busy machine a sheet is still sliding in after that time.
  for (const sheet of await app.page.locator('[data-testid=sheet]:not([aria-hidden=true])').elementHandles())
    await sheet.waitForElementState('stable');
  await app.page.screenshot({animations: 'disabled', path: outputPath});
  await app.page.close();
  console.log([outputPath, ...app.errors].join('\n  '));
  if (app.errors.length > 0) process.exitCode = 1;
}

function parseList<Value extends string>(
  list: string | undefined,
  allowedValues: readonly Value[],
): Value[] | undefined {
  return list?.split(',').map(value => z.literal(allowedValues).parse(value));
}

void captureScreenshots();
