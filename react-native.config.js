const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasIosFirebaseFile = existsSync(
  join(__dirname, 'ios/GoogleService-Info.plist'),
);

// The build phase that uploads symbols fails without GoogleService-Info.plist.
const CRASHLYTICS_WITHOUT_SYMBOL_UPLOAD = {
  '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
};

module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: hasIosFirebaseFile ? {} : CRASHLYTICS_WITHOUT_SYMBOL_UPLOAD,
  project: {ios: {automaticPodsInstallation: true}},
};
