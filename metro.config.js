const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The browser preview loads SQLite and CanvasKit as WebAssembly assets.
config.resolver.assetExts.push('wasm');

// Generated files must not trigger a refresh.
config.resolver.blockList.push(
  new RegExp(`^${path.join(__dirname, 'output').replace(/\W/g, '\\$&')}`),
);

module.exports = config;
