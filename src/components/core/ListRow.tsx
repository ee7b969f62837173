import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLineBreakOpportunities } from '@/i18n/text';
import { useIsLargeText } from '@/theme/textScale';
import { type ColorName, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { TextLink } from './TextLink';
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
function ListRowContent({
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

interface ListRowProps extends ListRowContentProps {
  /** An interactive trailing element, such as a `Toggle`. It is a sibling of the pressable area. */
  control?: ReactElement;
  /** Makes the row pressable. The props after this one apply only to a pressable row. */
  onPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  /** The state of a radio or checkbox row. */
  isChecked?: boolean;
  /** The state of a row that shows or hides the content after it. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** A row for a `ListGroup`, a `GroupedList` or an unpadded `Card`. */
export function ListRow({
  control,
  onPress,
  role = 'button',
  isChecked,
  isExpanded,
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
          aria-expanded={isExpanded}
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

/** A row's icon and the gap after it. A row has no icon at large text sizes. */
const ICON_COLUMN_WIDTH = 48;

/** A `TextLink` that follows a `ListRow` with an icon, aligned with the row's text. */
export function ListRowLink(linkProps: ComponentProps<typeof TextLink>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.link, !isLargeText && styles.indentedLink]}>
      <TextLink {...linkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flexShrink: 1, minWidth: 0 },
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
  link: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.large,
    paddingHorizontal: SPACING.cardPadding,
  },
  indentedLink: { marginLeft: ICON_COLUMN_WIDTH },
});
