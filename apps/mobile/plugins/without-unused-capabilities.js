const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-widgets always claims remote push and Live Activities, and expo-task-manager claims
 * background fetch. The app uses none. List this plugin first: the first listed runs last.
 */
module.exports = function withoutUnusedCapabilities(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });
};
