const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('es-toolkit');

// An import from one of these directories fails the bundle, so no fake or test login can ship.
const EXCLUDED_DIRECTORIES = ['backend', 'build', 'dev', 'dist', 'test', 'web'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(
      directory =>
        new RegExp(
          `^${escapeRegExp(path.join(__dirname, directory, path.sep))}`,
        ),
    ),
  },
});
