const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');
// The app lives outside this workspace, and an edit to it should reload too.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
