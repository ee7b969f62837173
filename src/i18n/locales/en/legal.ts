export const legal = {
  healthStore: { ios: 'Apple Health', android: 'Health Connect' },
  appStore: { ios: 'App Store', android: 'Google Play' },
  platformVendor: { ios: 'Apple', android: 'Google' },
  about: {
    title: 'About and Legal',
    version: 'Version {{version}}',
    disclaimerTitle: 'Not a medical device',
    disclaimer:
      'Vitalume is a home-automation utility for personal use. It is not for diagnosis or medical decisions, and it pairs with no medical hardware.',
    credits: 'Fonts and icons',
    affiliation:
      'Vitalume is not affiliated with or endorsed by Home Assistant, the Open Home Foundation, Nabu Casa or {{platformVendor}}. Their names are trademarks of their owners.',
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Vitalume has no server, accounts, analytics, advertising or crash reporting. The app sends its developer nothing.',
    sections: {
      healthData: {
        title: 'Health data',
        body: 'With your permission, Vitalume reads metrics and workouts from {{healthStore}} to show them to you. It sends your hub only the metrics that you turn on or push with a shortcut, in the background too while Background sync is on. Sleep duration includes when you fell asleep and woke up, and exercise time includes your last workout.\n\nWith an administrator’s token it also sends hourly statistics, from the day on which you turned a metric on. Earlier days are sent only after you start “Send history”.\n\nVitalume writes only the readings of hub sensors that you bind to a metric, each marked with its sensor. Health data is never sold or used for advertising.',
      },
      hub: {
        title: 'Your hub',
        body: 'Readings go straight to the Home Assistant address that you enter, with their unit, their time and your name if you set one. Everyone who uses that hub can see them, not only its administrators. The hub may keep them in its history and backups, and pass them to services that you have connected to it.\n\nIf you sign in, your user name, password and code go only to your hub, which creates a token. The password and the code are never stored.',
      },
      device: {
        title: 'This phone as a device',
        body: 'Adding this phone to Home Assistant tells your hub the phone’s model and the versions of its system and of Vitalume. The hub also creates a location tracker, to which Vitalume never sends anything.\n\nThe hub gives the phone a key that encrypts updates. That key can also control your hub. It stays valid when the token is deleted, until an administrator deletes the device.',
      },
      network: {
        title: 'Your network',
        body: 'An address that starts with http:// is not encrypted. Others on the same network could read your sign-in, your token, statistics and pulled readings, and without the device your pushed readings too.\n\nWith the device, Vitalume syncs with such an address only after the hub has proved that it holds the key. Without it, Vitalume syncs there only on your home networks, or through Tailscale. It recognizes a network by its address range, so another network with the same range looks like home.\n\nAn https address avoids these risks. If yours goes through Home Assistant Cloud, a VPN or a proxy, that provider carries the traffic under its own terms.',
      },
      storage: {
        title: 'On this phone',
        body: 'Your hub’s addresses, the token, the device’s key, custom headers and your home networks are stored only in the phone’s keychain. Settings, bindings, the last pushed readings, pending pushes, recent errors and a log of up to 2,000 entries with their values are kept in the app’s private storage.\n\nVitalume reads the clipboard only when you paste. The notification that sync has stopped is created on the phone. Demo mode uses made-up data and neither reads nor writes your health data.',
      },
      companions: {
        ios: {
          title: 'Watch, Shortcuts and Siri',
          body: 'Your Apple Watch receives up to three readings and the sync status, never your hub’s address or token.\n\nWhen you run a shortcut or ask Siri, the reply is handed to iOS, and to any later step of that shortcut.',
        },
        android: {
          title: 'Watch and shortcuts',
          body: 'Your watch receives up to three readings and the sync status, never your hub’s address or token. The link to it uses Google Play services. Vitalume addresses only a nearby watch, but Google decides how a message travels.\n\nWhen you run a shortcut, the reply is handed to Android.',
        },
      },
      purchases: {
        ios: {
          title: 'Purchases',
          body: 'The App Store handles the Pro purchase under its own privacy policy. Vitalume learns whether you own Pro, and never sees your name or payment details.',
        },
        android: {
          title: 'Purchases',
          body: 'Google Play handles the Pro purchase under its own privacy policy. Each time you open Vitalume, it asks Google Play whether you own Pro. It never sees your name or payment details. The Google Play Billing library sends its own diagnostics to Google.',
        },
      },
      control: {
        title: 'Deleting your data',
        body: 'You can withdraw access at any time in {{healthStore}}. Disconnect, in Settings, deletes all that Vitalume stores about you except the record of your purchase. Disconnect before you delete the app, because the keychain can outlast it.\n\nIf your hub is reachable, Disconnect also deletes a token that Vitalume created and, if you choose, removes your sensors. History, statistics, dashboards and automations on your hub, a token that you pasted, and readings in your health app stay until you delete them there.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary: 'By using Vitalume you accept these terms and those of the store where you got it.',
    sections: {
      use: {
        title: 'Personal use',
        body: 'You may use Vitalume for personal home automation, with your own health data and a hub that you own or have permission to use.',
      },
      medical: {
        title: 'Not for medical use',
        body: 'Vitalume is not a medical device. It does not diagnose, treat, monitor or prevent any condition. Never rely on it, or on an automation that uses its readings, for medical decisions, medication, alarms or emergencies. Ask a health professional about your health.',
      },
      accuracy: {
        title: 'Timing and accuracy',
        body: 'Your phone decides when the app may run in the background, and networks, sensors and hubs can fail. A reading can therefore be late, missing or wrong.',
      },
      responsibility: {
        title: 'Your responsibility',
        body: 'You are responsible for the security of your hub, its token and your network, for who can use the hub, and for what your automations do. Check a binding’s sensor and unit before you save it: other apps can use the readings that it writes to your health app.',
      },
      pro: {
        title: 'Vitalume Pro',
        body: 'Pro is a one-time purchase, not a subscription. It belongs to your {{appStore}} account and can be restored only with that account. The store handles payment and refunds; a refund ends Pro and keeps your settings. The available metrics and actions depend on your phone.',
      },
      otherProducts: {
        title: 'Other products',
        body: 'Home Assistant and {{healthStore}} are made by others and have their own terms. A change to one of them can stop a feature from working.',
      },
      liability: {
        title: 'Warranty and liability',
        body: 'Vitalume is provided as it is. As far as the law allows, its developer gives no warranty and is not liable for loss or damage that results from its use. Nothing in these terms limits the rights that the law gives you as a consumer.',
      },
      changes: {
        title: 'Changes',
        body: 'These terms and the privacy text change only with an update of the app. If you do not accept a change, disconnect and delete the app.',
      },
    },
  },
} as const;
