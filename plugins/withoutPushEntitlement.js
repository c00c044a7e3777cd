const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for push, which local reminders do not need. Changes run in the reverse
 * of their order in app.json, so this plugin is listed before that one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
