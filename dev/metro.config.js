const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
// Without Watchman, each watched directory takes an inotify watch.
config.resolver.blockList.push(/\/\.(venv|mypy_cache)\/.*/);

module.exports = config;
