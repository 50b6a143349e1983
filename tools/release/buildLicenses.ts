// Writes the licences of the direct dependencies, of every package in the phone bundles, and of the fonts.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies, devDependencies} from '../../package.json';
import {readPhoneBundles} from './phoneBundles';

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

function buildLicenses(): void {
  const bundledDirectories = readPhoneBundles()
    .flatMap(bundle => bundle.sourcePaths)
    .flatMap(sourcePath => /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/.exec(sourcePath) ?? []);
  const directories = new Set([
    ...bundledDirectories,
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ]);
  const fontPackages = Object.keys(devDependencies).filter(name => name.startsWith('@expo-google-fonts/'));
  const entries = [...[...directories].map(readPackageLicense), ...fontPackages.map(readFontLicense)];
  const uniqueEntries = [...new Map(entries.map(entry => [entry.name, entry])).values()];
  uniqueEntries.sort((first, second) => first.name.localeCompare(second.name, 'en'));
  writeFileSync('src/assets/licenses.json', `${JSON.stringify(uniqueEntries, null, 2)}\n`);
}

function readPackageLicense(directory: string): LicenseEntry {
  const {name, license} = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `https://spdx.org/licenses/${license}`;
  return {name, license, text};
}

function readFontLicense(packageName: string): LicenseEntry {
  const text = readParagraphs(path.join('node_modules', packageName, 'LICENSE_FONT'));
  return {name: path.basename(packageName), license: 'OFL-1.1', text};
}

/** Joins hard-wrapped lines, so that each paragraph wraps to the screen's width. */
function readParagraphs(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

buildLicenses();
