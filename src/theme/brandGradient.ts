/** The same in both color schemes. `start` and `end` are fractions of the filled shape's size. */
export const BRAND_GRADIENT = {
  colors: ['#FF5C8A', '#FF8A5C', '#FFC55C'],
  start: { x: 0, y: 0.15 },
  end: { x: 1, y: 0.85 },
} as const;
