import {chromium, type Browser} from 'playwright-core';

/** Launches the Chromium at CHROMIUM_PATH, with software WebGL so that no GPU is needed. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
}
