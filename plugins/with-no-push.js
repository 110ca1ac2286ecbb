const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Reminders are local, but expo-notifications always adds the push entitlement.
 * Plugins run from last to first, so this one must be listed before it.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults["aps-environment"];
    return plist;
  });
