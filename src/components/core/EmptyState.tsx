import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Entrance } from './Entrance';
import { IconTile } from './IconTile';
import type { Action } from './PressableScale';

interface EmptyStateProps {
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** An alternative to `icon`. */
  illustration?: ReactNode;
  title: string;
  description?: string;
  action?: Action & { icon?: LucideIcon };
}

/** Explains why there is no content, or why loading failed, and offers the next step. */
export function EmptyState({
  icon,
  iconColor = 'accent',
  illustration,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Entrance style={styles.container}>
      {icon ? (
        <Card style={styles.iconCard}>
          <IconTile icon={icon} color={iconColor} size="huge" />
        </Card>
      ) : (
        illustration
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="textSecondary" align="center">
            {description}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraLarge,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.huge,
  },
  iconCard: { borderRadius: RADII.sheet },
  text: { alignSelf: 'stretch', gap: SPACING.small },
});
