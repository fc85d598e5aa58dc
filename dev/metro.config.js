const path = require("node:path");

const { escapeRegExp } = require("es-toolkit");
const { getDefaultConfig } = require("expo/metro-config");

const projectRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [projectRoot];
config.resolver.assetExts.push("tflite", "wasm");

// The dev servers write to these directories, and each write would trigger a Fast Refresh.
const dataDirectoryPatterns = [".cache", "server/data"].map(
  (directory) => new RegExp(`^${escapeRegExp(path.join(projectRoot, directory))}`),
);
config.resolver.blockList = [config.resolver.blockList, dataDirectoryPatterns].flat();

module.exports = config;
