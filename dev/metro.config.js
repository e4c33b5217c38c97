const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs in a browser as WebAssembly.
config.resolver.assetExts.push("wasm");
config.watchFolders = [require("node:path").dirname(__dirname)];

module.exports = config;
