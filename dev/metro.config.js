const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The default watchFolders lists workspaces only; the app's directories are in the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];
module.exports = config;
