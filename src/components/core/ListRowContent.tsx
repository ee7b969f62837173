import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/dimensions';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { addLineBreakOpportunities } from './addLineBreakOpportunities';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { WrappingRow } from './WrappingRow';

const MIN_TEXT_WIDTH = 96;
/** Larger, because a URL or an entity ID is hard to read on several lines. */
const MIN_MONO_TEXT_WIDTH = 160;

export interface ListRowContentProps {
  title: string;
  titleColor?: ColorName;
  /** Follows the title, such as the indicator of a picker. */
  titleIcon?: LucideIcon;
  /** A caption, or a non-interactive element such as an `IconCaption`. */
  subtitle?: string | ReactElement;
  isSubtitleMono?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** An alternative to `icon`, such as a `MetricIcon`. */
  leading?: ReactNode;
  /** Moves below the title when the two do not fit on one line. */
  value?: string;
  /** A non-interactive trailing element, such as a `Badge` or a `SelectionMark`. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

/** The non-interactive parts of a `ListRow`. At large text sizes the text takes the icon's width. */
export function ListRowContent({
  title,
  titleColor,
  titleIcon,
  subtitle,
  isSubtitleMono = false,
  icon,
  iconColor = 'neutral',
  leading,
  value,
  accessory,
  hasChevron = false,
}: ListRowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const leadingElement = icon ? <IconTile icon={icon} color={iconColor} /> : leading;
  const minTextWidth = isSubtitleMono ? MIN_MONO_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const trailing = (
    <>
      {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      {accessory}
    </>
  );
  return (
    <>
      {!isLargeText && leadingElement}
      <WrappingRow
        minContentWidth={value === undefined ? minTextWidth : undefined}
        trailing={trailing}
      >
        <View style={styles.titleRow}>
          <AppText variant="row" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {titleIcon && <Icon icon={titleIcon} size="small" color="textTertiary" />}
        </View>
        {typeof subtitle === 'string' ? (
          <AppText variant={isSubtitleMono ? 'mono' : 'caption'} color="textTertiary">
            {isSubtitleMono ? addLineBreakOpportunities(subtitle) : subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </WrappingRow>
      {hasChevron && <Icon icon={ChevronRight} color="textTertiary" />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flexShrink: 1, minWidth: 0 },
});
