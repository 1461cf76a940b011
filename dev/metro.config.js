const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { withInlineRequires } = require('../tools/inlineRequires');

module.exports = {
  ...withInlineRequires(getDefaultConfig(__dirname)),
  watchFolders: [path.resolve(__dirname, '..')],
};
