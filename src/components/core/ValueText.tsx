import { Fragment, type ReactElement } from 'react';

import type { ValuePart } from '@/i18n/createValueFormatter';
import type { ColorName } from '@/theme/colors';
import { getMaxFontScale, type TextVariant, TYPOGRAPHY } from '@/theme/typography';

import { AppText } from './AppText';

const VARIANTS_BY_SIZE = {
  row: { numberVariant: 'heading', unitVariant: 'captionStrong' },
  card: { numberVariant: 'cardValue', unitVariant: 'captionStrong' },
  detail: { numberVariant: 'detailValue', unitVariant: 'row' },
} satisfies Record<string, Record<string, TextVariant>>;

interface ValueTextProps {
  parts: readonly ValuePart[];
  size?: keyof typeof VARIANTS_BY_SIZE;
  color?: ColorName;
}

/** Large numbers with small units, as one text: "7 h 24 min". */
export function ValueText({ parts, size = 'card', color }: ValueTextProps): ReactElement {
  const { numberVariant, unitVariant } = VARIANTS_BY_SIZE[size];
  // A nested text's line height applies to the whole line, where a smaller one clips the numbers.
  const unitStyle = { lineHeight: TYPOGRAPHY[numberVariant].lineHeight, letterSpacing: 0 };
  return (
    <AppText variant={numberVariant} color={color}>
      {parts.map(({ number, unit }, index) => (
        <Fragment key={index}>
          {number}
          <AppText
            variant={unitVariant}
            color="textTertiary"
            maxFontSizeMultiplier={getMaxFontScale(numberVariant)}
            style={unitStyle}
          >
            {unit !== '' && ` ${unit}`}
            {index < parts.length - 1 && ' '}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
