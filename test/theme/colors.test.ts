import { METRIC_CATEGORIES } from '@/metrics/MetricProperties';
import { applyOpacity, blendColors, getTint } from '@/theme/colors';
import { BACKGROUND_GLOWS, BRAND_GRADIENT, COLORS, OPACITIES } from '@/theme/tokens';

const TONES = ['accent', 'success', 'warning', 'error', 'info', 'neutral'] as const;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary'] as const;
const ICON_COLORS = [...METRIC_CATEGORIES, 'hub'] as const;

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getLuminance(hexColor: string) {
  function getLinearChannel(offset: number) {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getMinContrast(foreground: string, backgrounds: readonly string[]) {
  const ratios = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

it('appends an opacity as a two-digit alpha channel', () => {
  expect(applyOpacity('#FF8A65', 0.02)).toBe('#FF8A6505');
});

it('blends two colors channel by channel', () => {
  expect(blendColors('#000080', '#FF0000', 0.25)).toBe('#400060');
});

describe.each(['dark', 'light'] as const)('contrast in the %s scheme', (colorScheme) => {
  const colors = COLORS[colorScheme];
  const baseSurfaces = [colors.background, colors.surface, colors.inputBackground];
  const glowCenters = BACKGROUND_GLOWS.map(({ color, opacity }) =>
    blendColors(colors.background, color, opacity),
  );
  const allSurfaces = [...baseSurfaces, colors.surfaceRaised, ...glowCenters];
  const allTints = [...TONES, ...ICON_COLORS].map((name) => getTint(colors, name));

  it.each([...TEXT_COLORS, ...TONES])('is 4.5:1 for %s on every surface and glow', (name) => {
    expect(getMinContrast(colors[name], allSurfaces)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TEXT_COLORS)('is 4.5:1 for %s on every tint', (name) => {
    expect(getMinContrast(colors[name], allTints)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('is 4.5:1 for %s on its own tint', (name) => {
    expect(getMinContrast(colors[name], [getTint(colors, name)])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(ICON_COLORS)('is 4.5:1 for %s on the background and on cards', (name) => {
    expect(getMinContrast(colors[name], baseSurfaces)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([...TONES, ...ICON_COLORS])('is 3:1 for an icon in %s on its tile', (name) => {
    const tile = blendColors(colors.surface, colors[name], OPACITIES.iconTile);

    expect(getMinContrast(colors[name], [tile])).toBeGreaterThanOrEqual(3);
  });

  it('is 4.5:1 for textOnAccent on accentFill', () => {
    expect(getMinContrast(colors.textOnAccent, [colors.accentFill])).toBeGreaterThanOrEqual(4.5);
  });

  it('is 3:1 for a filled control on a card', () => {
    expect(getMinContrast(colors.accentFill, [colors.surface])).toBeGreaterThanOrEqual(3);
  });

  it.each([
    ['textPrimary', 'segment'],
    ['textTertiary', 'segmentTrack'],
  ] as const)('is 4.5:1 for %s on %s', (textName, backgroundName) => {
    expect(getMinContrast(colors[textName], [colors[backgroundName]])).toBeGreaterThanOrEqual(4.5);
  });

  it('is 4.5:1 for textOnBrand on every stop of the brand gradient', () => {
    expect(getMinContrast(colors.textOnBrand, BRAND_GRADIENT.colors)).toBeGreaterThanOrEqual(4.5);
  });
});
