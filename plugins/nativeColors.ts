import { METRIC_CATEGORIES } from '../src/metrics/MetricProperties';
import { BRAND_GRADIENT, type ColorName, COLORS } from '../src/theme/tokens';

const COLOR_NAMES: ColorName[] = [
  ...METRIC_CATEGORIES,
  'surface',
  'textSecondary',
  'textTertiary',
  'textOnBrand',
  'success',
  'warning',
  'info',
];

const [brandStart, brandMiddle, brandEnd] = BRAND_GRADIENT.colors;

/** The colors that Swift and Kotlin refer to by name. Watches have only a dark appearance. */
export const NATIVE_COLORS: Record<string, string> = {
  ...Object.fromEntries(COLOR_NAMES.map((name) => [name, COLORS.dark[name]])),
  brandStart,
  brandMiddle,
  brandEnd,
};
