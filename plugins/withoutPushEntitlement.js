const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds; local notifications do not need it.
 * List this plugin before expo-notifications: modifications run in reverse order.
 */
module.exports = function withoutPushEntitlement(expoConfig) {
  return withEntitlementsPlist(expoConfig, (config) => {
    delete config.modResults["aps-environment"];
    return config;
  });
};
