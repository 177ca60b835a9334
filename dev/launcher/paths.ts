import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const STATE_DIRECTORY = path.join(DEV_DIRECTORY, '.state');
export const PYTHON_PATH = path.resolve(DEV_DIRECTORY, '../server/.venv/bin/python');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
