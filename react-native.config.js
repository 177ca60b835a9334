/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebase = ['google-services.json', 'GoogleService-Info.plist'].every((name) =>
  existsSync(join(__dirname, name)),
);

// Firebase's native modules crash at launch without their project files.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
