const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const STATIC_FILES = {
  '/': ['panel/index.html', 'text/html'],
  '/panel.css': ['panel/panel.css', 'text/css'],
  '/app': ['preview/index.html', 'text/html'],
  '/fonts.css': ['preview/fonts.css', 'text/css'],
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    // preferNativePlatform defaults to true, which resolves *.native.js files for every platform.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  server: {
    enhanceMiddleware: middleware => (request, response, next) => {
      const staticFile = STATIC_FILES[request.url.split('?')[0]];
      if (staticFile === undefined) {
        return middleware(request, response, next);
      }
      const [filePath, contentType] = staticFile;
      response.setHeader('Content-Type', `${contentType}; charset=utf-8`);
      response.end(fs.readFileSync(path.join(__dirname, '..', filePath)));
    },
  },
});
