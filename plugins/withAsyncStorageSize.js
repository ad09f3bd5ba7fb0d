const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Raises AsyncStorage's limit of 6 MB on Android, which a large access point list exceeds. */
module.exports = function withAsyncStorageSize(expoConfig, { databaseSizeMb }) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(databaseSizeMb) },
    ];
    return config;
  });
};
