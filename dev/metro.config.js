const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only the workspaces, and the app's source is outside them.
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));

module.exports = config;
