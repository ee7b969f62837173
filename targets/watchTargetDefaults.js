const { NATIVE_COLORS } = require('../plugins/nativeColors');

/** The settings that the watch app and its complication have in common. */
module.exports = {
  displayName: 'Vitalume',
  deploymentTarget: '10.0',
  colors: {
    ...NATIVE_COLORS,
    $accent: NATIVE_COLORS.brandMiddle,
    $widgetBackground: NATIVE_COLORS.surface,
  },
  // SnapshotStore.swift keeps the snapshot in this group's container.
  entitlements: { 'com.apple.security.application-groups': ['group.app.vitalume'] },
};
