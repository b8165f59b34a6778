const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const STORAGE_LIMIT_MB = 200;

/**
 * Raises AsyncStorage's limit on Android. Cached exhibitor lists would fill the
 * default 6 MB, after which tickets and unsent messages could not be stored.
 */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, gradleConfig => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_LIMIT_MB) },
    ],
  }));
};
