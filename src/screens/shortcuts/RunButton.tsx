import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { useLocalizer } from '@/data/runtime';
import { useTheme } from '@/theme/theme';
import { SIZES } from '@/theme/tokens';

interface RunButtonProps {
  actionTitle: string;
  isLocked: boolean;
  isRunning: boolean;
  onPress: () => void;
}

export function RunButton({
  actionTitle,
  isLocked,
  isRunning,
  onPress,
}: RunButtonProps): ReactElement {
  const { translate } = useLocalizer();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {isRunning ? (
        <ActivityIndicator aria-label={translate('native.command.running')} color={colors.accent} />
      ) : (
        <IconButton
          variant="raised"
          icon={isLocked ? Lock : Play}
          color={isLocked ? 'textTertiary' : 'accent'}
          label={translate(isLocked ? 'shortcuts.unlock' : 'shortcuts.run', {
            action: actionTitle,
          })}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'center',
  },
});
