const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push service, but the app only shows notifications itself. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
