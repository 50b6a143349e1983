// Fails when an exported phone bundle contains development code.
import assert from 'node:assert/strict';
import {readPhoneBundles} from './phoneBundles';

const DEVELOPMENT_PATH = /^(dev|test|tools|bench|server|node_modules\/react-native-web)\//;

for (const {platform, sourcePaths} of readPhoneBundles()) {
  // Confirms that the paths have the form that DEVELOPMENT_PATH expects.
  assert(sourcePaths.includes('src/App.tsx'), `The ${platform} source map does not list src/App.tsx`);
  const developmentPaths = sourcePaths.filter(sourcePath => DEVELOPMENT_PATH.test(sourcePath));
  assert.equal(developmentPaths.length, 0, `The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, no development code`);
}
