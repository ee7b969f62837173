import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { COLORS, RADII, SIZES, SPACING } from '@/theme/tokens';

import { HealthSection } from './HealthSection';
import { HubSection } from './HubSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { StoreSection } from './StoreSection';
import { WatchSection } from './WatchSection';

/** The controls of the stand-ins, opened from a handle in the screen's right margin. */
export function DevPanel(): ReactElement {
  // After the first opening the panel stays mounted, so its toggles keep their state.
  const [visibility, setVisibility] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        testID="dev-panel-handle"
        onPress={() => setVisibility('open')}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      {visibility !== 'unmounted' && (
        <View
          role="dialog"
          aria-label="Dev panel"
          style={[StyleSheet.absoluteFill, visibility === 'closed' && styles.hidden]}
        >
          <Screen>
            <StackHeader
              title="Dev panel"
              closeAction={{ label: 'Close dev panel', onPress: () => setVisibility('closed') }}
            />
            <ScrollView contentContainerStyle={styles.content}>
              <HubSection />
              <HealthSection />
              <PhoneSection />
              <NotificationSection />
              <StoreSection />
              <WatchSection />
            </ScrollView>
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SPACING.medium,
    alignItems: 'flex-end',
  },
  handleBar: {
    width: SPACING.tiny,
    height: SIZES.row,
    borderRadius: RADII.full,
    backgroundColor: COLORS.dark.textTertiary,
  },
  hidden: { display: 'none' },
  content: { gap: SPACING.medium, padding: SPACING.screenMargin },
});
