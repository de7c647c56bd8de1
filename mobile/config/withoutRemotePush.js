import { withEntitlementsPlist } from 'expo/config-plugins.js';

/** Config plugin that removes the APNs entitlement: the app presents local notifications only. */
export function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
