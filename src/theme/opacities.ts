export const OPACITIES = {
  tint: 0.13,
  iconTile: 0.15,
  tintBorder: 0.35,
  chartFill: 0.32,
  disabled: 0.45,
  pressed: 0.75,
  /** High enough to keep the labels legible on Android, where the bar is not blurred. */
  tabBar: 0.88,
} as const;
