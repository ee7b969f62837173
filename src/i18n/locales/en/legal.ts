export const legal = {
  about: {
    title: 'About and Legal',
    version: 'Version {{version}}',
    disclaimerTitle: 'Not a medical device',
    disclaimer:
      'Vitalume is a home-automation utility for personal use. It is not for diagnosis or medical decisions, and it pairs with no medical hardware.',
    credits: 'Fonts and icons',
    affiliation:
      'Vitalume is not affiliated with or endorsed by Home Assistant, the Open Home Foundation, Nabu Casa, Apple or Google. Their names are trademarks of their owners.',
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Vitalume has no server, accounts, analytics, advertising or crash reporting. The app sends its developer nothing.',
    sections: {
      healthData: {
        title: 'Health data',
        body: 'With your permission, Vitalume reads metrics from Apple Health or Health Connect to show them to you. It sends your hub only the metrics that you turn on or push with a shortcut, in the background too while Background sync is on. Past readings are sent only after you start “Send history”.\n\nVitalume writes only the readings of hub sensors that you bind to a metric, each marked with its sensor. Health data is never sold or used for advertising.',
      },
      hub: {
        title: 'Your hub',
        body: 'Readings go straight to the Home Assistant address that you enter, with their unit, their time and your household name if you set one. Everyone who uses that hub can see them, not only its administrators. The hub may keep them in its history and backups, and pass them to services that you have connected to it.',
      },
      network: {
        title: 'Your network',
        body: 'An address that starts with http:// is not encrypted: others on the same network could read your token and your readings. Vitalume therefore syncs with it on no Wi-Fi other than your home networks, unless it is a Tailscale address or one on this phone. It recognizes a network by its address range, so another network with the same range looks like home. Without a remote address, it also tries your local one on mobile data.\n\nAn https address avoids these risks. If yours goes through Home Assistant Cloud, a VPN or a proxy, that provider carries the traffic under its own terms.',
      },
      storage: {
        title: 'On this phone',
        body: 'Your hub’s addresses, the token and your home networks are stored only in the phone’s keychain. Settings, bindings, the last pushed readings, pending pushes and a log of up to 2,000 entries with their values are kept in the app’s private storage.\n\nVitalume reads the clipboard only when you paste. Demo mode uses made-up data and neither reads nor writes your health data.',
      },
      companions: {
        title: 'Watch, shortcuts and voice',
        body: 'Your watch receives up to three readings and the sync status, never your hub’s address or token. The link to a Wear OS watch uses Google Play services. Vitalume addresses only a nearby watch, but Google decides how a message travels.\n\nWhen you run a shortcut or ask Siri, the reply is handed to your phone’s system, and to any later step of that shortcut.',
      },
      purchases: {
        title: 'Purchases',
        body: 'The App Store or Google Play handles the Pro purchase under its own privacy policy. Vitalume learns whether you own Pro, and never sees your name or payment details. On Android, the Google Play Billing library sends its own diagnostics to Google.',
      },
      control: {
        title: 'Deleting your data',
        body: 'You can withdraw access at any time in Apple Health or Health Connect. Disconnect, in Settings, deletes all that Vitalume stores about you except the record of your purchase. Disconnect before you delete the app, because an iPhone keeps keychain items afterwards.\n\nReadings that are already on your hub or in your health app stay until you delete them there. The token stays valid until you delete it in your Home Assistant profile.',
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
        body: 'Pro is a one-time purchase, not a subscription. It belongs to your App Store or Google Play account and can be restored with that account, but not moved between the two stores. The store handles payment and refunds; a refund ends Pro and keeps your settings. The available metrics and actions depend on your phone.',
      },
      otherProducts: {
        title: 'Other products',
        body: 'Home Assistant, Apple Health and Health Connect are made by others and have their own terms. A change to one of them can stop a feature from working.',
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
