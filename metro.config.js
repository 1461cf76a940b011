const { getDefaultConfig } = require('expo/metro-config');

const { withInlineRequires } = require('./tools/inlineRequires');

module.exports = withInlineRequires(getDefaultConfig(__dirname));
