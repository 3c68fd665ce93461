const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

// A debug build always requests index.bundle, so the entry point is chosen by rewriting that URL.
module.exports = mergeConfig(phoneConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^((?:https?:\/\/[^/]+)?)\/index\./, '$1/dev/phone/index.'),
  },
});
