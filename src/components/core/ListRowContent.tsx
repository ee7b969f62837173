import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { WrappingRow } from './WrappingRow';

const MIN_TEXT_WIDTH = 104;

export interface ListRowContentProps {
  title: string;
  titleColor?: ColorName;
  /** A string is drawn as a caption; an element, such as an `IconCaption`, is drawn unchanged. */
  subtitle?: string | ReactElement;
  isSubtitleMono?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** An alternative to `icon`, such as a `MetricIcon`. */
  leading?: ReactNode;
  value?: string;
  /** A non-interactive trailing element, such as a `Badge` or a `SelectionMark`. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

/** The non-interactive parts of a `ListRow`. */
export function ListRowContent({
  title,
  titleColor,
  subtitle,
  isSubtitleMono = false,
  icon,
  iconColor = 'neutral',
  leading,
  value,
  accessory,
  hasChevron = false,
}: ListRowContentProps): ReactElement {
  const trailing = (
    <>
      {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      {accessory}
    </>
  );
  return (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <WrappingRow minContentWidth={MIN_TEXT_WIDTH} trailing={trailing}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant={isSubtitleMono ? 'mono' : 'caption'} color="textTertiary">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </WrappingRow>
      {hasChevron && <Icon icon={ChevronRight} color="textTertiary" />}
    </>
  );
}
