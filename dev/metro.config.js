const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];

module.exports = config;
