import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Action, PressableScale } from './PressableScale';

interface TextLinkProps extends Action {
  color?: ColorName;
  trailingIcon?: LucideIcon;
  /** The label's position when the touch target is wider than the label. */
  align?: 'flex-start' | 'center' | 'flex-end';
  /** Use "link" when the press opens a URL. */
  role?: 'button' | 'link';
  'aria-label'?: string;
}

/** A compact text action with a full-size touch target. */
export function TextLink({
  label,
  color = 'accent',
  trailingIcon,
  align = 'flex-start',
  ...pressableProps
}: TextLinkProps): ReactElement {
  return (
    <PressableScale {...pressableProps} style={[styles.link, { justifyContent: align }]}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size="small" color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  label: { flexShrink: 1 },
});
