// Jest's global setup: compiles host/ with expo-gl's C++, and bundles the scenarios that it runs.
import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import {build} from 'esbuild';

export const HOST_PATH = 'dist/gl/host';
export const BUNDLE_PATH = 'dist/gl/scenarios.js';

const REACT_COMMON = 'node_modules/react-native/ReactCommon';
const LIBRARY_NAMES = ['javascriptcoregtk-4.1', 'egl', 'glesv2'];

function compileHost() {
  const libraryFlags = execFileSync('pkg-config', ['--cflags', '--libs', ...LIBRARY_NAMES], {
    encoding: 'utf8',
  });
  mkdirSync(dirname(HOST_PATH), {recursive: true});
  execFileSync('g++', [
    ...['-std=c++20', '-w', '-DNDEBUG', '-include', 'test/gl/host/platform.h', '-o', HOST_PATH],
    ...[`-I${REACT_COMMON}/jsi`, `-I${REACT_COMMON}/jsc`, '-Inode_modules/expo-gl/common'],
    ...['test/gl/host/main.cpp', 'test/gl/host/expoGl.cpp'],
    ...[`${REACT_COMMON}/jsi/jsi/jsi.cpp`, `${REACT_COMMON}/jsc/JSCRuntime.cpp`],
    ...libraryFlags.trim().split(/\s+/),
  ]);
}

export default async function buildHost() {
  compileHost();
  await build({
    entryPoints: ['test/gl/scenarios.ts'],
    globalName: 'scenarios',
    bundle: true,
    outfile: BUNDLE_PATH,
  });
}
