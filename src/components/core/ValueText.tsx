import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { ValuePart } from '@/i18n/valueFormatter';
import { useTheme } from '@/theme/theme';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/theme/tokens';

import { AppText } from './AppText';

const VARIANTS_BY_SIZE = {
  row: { numberVariant: 'rowValue', unitVariant: 'captionStrong' },
  card: { numberVariant: 'cardValue', unitVariant: 'captionStrong' },
  narrowCard: { numberVariant: 'narrowCardValue', unitVariant: 'tabLabel' },
  detail: { numberVariant: 'detailValue', unitVariant: 'row' },
} satisfies Record<string, Record<string, TextVariant>>;

interface ValueTextProps {
  parts: readonly ValuePart[];
  size?: keyof typeof VARIANTS_BY_SIZE;
  color?: ColorName;
  align?: 'left' | 'right';
}

/** Large numbers with small units, as one text: "7 h 24 min". */
export function ValueText({ parts, size = 'card', color, align }: ValueTextProps): ReactElement {
  const { colors } = useTheme();
  const { numberVariant, unitVariant } = VARIANTS_BY_SIZE[size];
  const { fontFamily, fontSize } = TYPOGRAPHY[unitVariant];
  const unitStyle = { fontFamily, fontSize, letterSpacing: 0, color: colors.textTertiary };
  return (
    <AppText variant={numberVariant} color={color} align={align}>
      {parts.map(({ number, unit }, index) => (
        <Fragment key={index}>
          {number}
          <Text style={unitStyle}>
            {unit !== '' && ` ${unit}`}
            {index < parts.length - 1 && ' '}
          </Text>
        </Fragment>
      ))}
    </AppText>
  );
}
