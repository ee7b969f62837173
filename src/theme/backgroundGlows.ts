/** The radial gradients in the top corners of every screen. `opacity` applies at the center. */
export const BACKGROUND_GLOWS = [
  { centerX: '0%', color: '#FF5C8A', opacity: 0.13 },
  { centerX: '100%', color: '#FFB547', opacity: 0.11 },
] as const;
