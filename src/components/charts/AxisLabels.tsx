import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { SPACING } from '@/theme/tokens';

import type { AxisLabel } from './layout/ChartLayout';

/** Larger labels would overlap. The tooltip and the statistics show the same values at any size. */
const MAX_FONT_SCALE = 1.2;
const LABEL_HEIGHT = 20;

function AxisText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="footnote"
      color="textTertiary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

/** A column that is as wide as its widest label. */
export function ValueAxisLabels({ labels }: { labels: readonly AxisLabel[] }): ReactElement {
  return (
    <View testID="value-axis" style={styles.valueAxis}>
      {labels.map(({ position, text, isEmphasized }) => (
        <View key={text} style={[styles.valueLabel, { top: position - LABEL_HEIGHT / 2 }]}>
          <AxisText {...(isEmphasized && { variant: 'badge', color: 'textPrimary' })}>
            {text}
          </AxisText>
        </View>
      ))}
    </View>
  );
}

interface TimeAxisLabelsProps {
  labels: readonly AxisLabel[];
  axisWidth: number;
}

export function TimeAxisLabels({ labels, axisWidth }: TimeAxisLabelsProps): ReactElement {
  const width = axisWidth / labels.length;
  return (
    <View style={styles.timeAxis}>
      {labels.map(({ position, text }, index) => (
        <AxisText
          key={index}
          align="center"
          adjustsFontSizeToFit
          style={[styles.timeLabel, { left: position - width / 2, width }]}
        >
          {text}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: { alignItems: 'flex-end', paddingLeft: SPACING.small },
  // The negative margin starts every label at the top. Absolute labels would give the column no width.
  valueLabel: { height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT, justifyContent: 'center' },
  timeAxis: { height: LABEL_HEIGHT },
  timeLabel: { position: 'absolute', bottom: 0 },
});
