const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { handlePrintRequest } = tsx.require('./server/handlePrintRequest.ts', __filename);

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];

config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => middleware(request, response, next));

module.exports = config;
