const colors = require('./config/colors.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Rallyset',
  slug: 'rallyset',
  version: '1.0.0',
  scheme: 'rallyset',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.white,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.rallyset' },
  android: { package: 'app.rallyset' },
  web: { bundler: 'metro', output: 'single' },
};
