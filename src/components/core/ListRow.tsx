import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/theme/dimensions';

import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { PressableScale } from './PressableScale';

interface ListRowProps extends ListRowContentProps {
  /** An interactive trailing element, such as a `Toggle`. It is a sibling of the pressable area. */
  control?: ReactElement;
  /** Makes the row pressable. The props after this one apply only to a pressable row. */
  onPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  /** The state of a radio or checkbox row. */
  isChecked?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** A row for a `ListGroup`, a `GroupedRow` or an unpadded `Card`. */
export function ListRow({
  control,
  onPress,
  role = 'button',
  isChecked,
  isDisabled,
  'aria-label': ariaLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = <ListRowContent {...contentProps} />;
  const contentStyle = [styles.content, control && styles.contentBeforeControl];
  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableScale
          role={role}
          aria-label={ariaLabel}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </PressableScale>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.rowPadding,
  },
  contentBeforeControl: { paddingRight: SPACING.small },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.cardPadding },
});
