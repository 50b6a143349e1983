const {projects, testTimeout} = require('../../jest.config');

/** @type {import('jest').Config} */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/gl'],
  testMatch: ['**/*.spec.ts'],
  globalSetup: '<rootDir>/test/gl/buildHost.ts',
  transform: projects.find(({displayName}) => displayName === 'node').transform,
  testTimeout,
};
