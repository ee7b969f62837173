import { type ColorName, type Colors, OPACITIES } from './tokens';

const CHANNEL_OFFSETS = [1, 3, 5];

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

function parseChannel(hexColor: string, offset: number): number {
  return parseInt(hexColor.slice(offset, offset + 2), 16);
}

/** Returns `hexColor` ("#RRGGBB") with an alpha channel. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatChannel(opacity * 255);
}

/** Returns the opaque result of drawing `topColor` at `opacity` on `baseColor` (both "#RRGGBB"). */
export function blendColors(baseColor: string, topColor: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map(
    (offset) =>
      parseChannel(baseColor, offset) * (1 - opacity) + parseChannel(topColor, offset) * opacity,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Returns a background for text. It is opaque, so contrast does not depend on what is behind it. */
export function getTint(colors: Colors, colorName: ColorName): string {
  return blendColors(colors.tintBase, colors[colorName], OPACITIES.tint);
}
