import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Banner } from '@/components/core/Banner';
import { ListGroup } from '@/components/core/ListGroup';
import { Footnote, Section } from '@/components/layout/Section';
import { useIsEntitled } from '@/data/entitlement';
import { usePreference } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { NavigationRow } from '@/screens/shared/navigation';
import { useBackgroundSync } from '@/screens/shared/useBackgroundSync';

import { ToggleRow } from './ToggleRow';

export function SyncSection(): ReactElement {
  const { translate } = useLocalizer();
  const backgroundSync = useBackgroundSync();
  const watchMetrics = usePreference('watchMetrics');
  const canSendHistory = useIsEntitled('statistics');
  const isAndroid = Platform.OS === 'android';

  return (
    <Section title={translate('settings.sections.sync')}>
      {backgroundSync.isAccessMissing && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={translate('syncCheck.background.accessOff.title')}
          description={translate('syncCheck.background.accessOff.description')}
          action={{
            label: translate('common.openSettings'),
            onPress: backgroundSync.openAccessSettings,
          }}
        />
      )}
      <ListGroup>
        <ToggleRow
          icon={RefreshCw}
          iconColor="activity"
          title={translate('settings.backgroundSync.title')}
          isOn={backgroundSync.isEnabled}
          onChange={backgroundSync.setEnabled}
        />
        <NavigationRow
          href="/settings/history"
          icon={ChartColumn}
          iconColor="sleep"
          title={translate('settings.history')}
          accessory={
            !canSendHistory && <Badge tone="neutral" icon={Lock} label={translate('common.pro')} />
          }
        />
        <NavigationRow
          href="/settings/watch"
          icon={Watch}
          iconColor="heart"
          title={translate('settings.watch')}
          value={translate('settings.watchMetricCount', { count: watchMetrics.length })}
        />
        <NavigationRow
          href="/settings/shortcuts"
          icon={isAndroid ? Zap : Mic}
          iconColor="vitals"
          title={translate(isAndroid ? 'settings.shortcutsAndroid' : 'settings.shortcutsIos')}
        />
      </ListGroup>
      <Footnote
        text={translate(
          isAndroid ? 'settings.backgroundSync.noteAndroid' : 'settings.backgroundSync.noteIos',
        )}
      />
    </Section>
  );
}
