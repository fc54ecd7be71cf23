const { AndroidConfig, withAndroidStyles, withGradleProperties } = require('expo/config-plugins');

/** The default of 6 MB is too small for years of records beside the photos of a draft. */
const STORAGE_LIMIT_MB = 100;

function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB)
    );
    return gradleConfig;
  });
}

/** Date dialogs and text selection use the theme's accent colour, which is teal by default. */
function withAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
}

module.exports = { withAccentColor, withStorageLimit };
