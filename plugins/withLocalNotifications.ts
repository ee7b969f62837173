import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

/** The components with which expo-notifications' Firebase dependency starts and receives a push. */
const PUSH_COMPONENT_NAMES = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutPushComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application: Record<string, unknown> = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    for (const [tagName, names] of Object.entries(PUSH_COMPONENT_NAMES)) {
      const removals = names.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      }));
      application[tagName] = [application[tagName] ?? [], removals].flat();
    }
    return modConfig;
  });

/** Android draws only an icon's alpha channel, so the launcher icon would be a filled circle. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'expo.modules.notifications.default_notification_icon',
      '@drawable/lucide_refresh_cw',
      'resource',
    );
    return modConfig;
  });

/** Prebuild always applies the plugin of expo-notifications, which enables push. This undoes it. */
const withLocalNotifications: ConfigPlugin = (config) =>
  withNotificationIcon(withoutPushComponents(withoutPushEntitlement(config)));

export default withLocalNotifications;
