const ROOF_PATH = 'M26.5 46V43.5L50 24L73.5 43.5V46';
const FLOOR_PATH = 'M26.5 65V69a6 6 0 0 0 6 6h35a6 6 0 0 0 6-6V65';
const PULSE_PATH = 'M20 55.5H38L44.5 42.5L54.5 66L61 55.5H80';

/** The logo in a square of `size` units. After a change, run dev/generateIcons.ts. */
export const LOGO_GEOMETRY = {
  size: 100,
  cornerRadius: 28,
  strokeWidth: 4.8,
  path: ROOF_PATH + FLOOR_PATH + PULSE_PATH,
};
