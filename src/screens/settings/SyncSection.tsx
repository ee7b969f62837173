import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { ListGroup } from '@/components/core/ListGroup';
import { ToggleRow } from '@/components/core/ToggleRow';
import { Footnote, Section } from '@/components/layout/Section';
import { useBackgroundSync } from '@/data/background';
import { usePreference } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { NotificationRow } from '@/screens/background/NotificationRow';
import { NavigationRow } from '@/screens/shared/navigation';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { useErrorToast, useOpenHealthSettings } from '@/screens/shared/userActions';

export function SyncSection(): ReactElement {
  const { translate } = useLocalizer();
  const backgroundSync = useBackgroundSync();
  const watchMetrics = usePreference('watchMetrics');

  const openHealthSettings = useOpenHealthSettings();
  const showErrorOnFailure = useErrorToast();
  const isAndroid = PLATFORM_NAME === 'android';
  const noteName = backgroundSync.access === 'unsupported' ? 'unsupported' : PLATFORM_NAME;

  return (
    <Section title={translate('settings.sections.sync')}>
      {backgroundSync.isEnabled && backgroundSync.access === 'denied' && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={translate('settings.backgroundSync.accessOff.title')}
          description={translate('settings.backgroundSync.accessOff.description')}
          action={{
            label: translate('common.openSettings'),
            onPress: openHealthSettings,
          }}
        />
      )}
      <ListGroup>
        <ToggleRow
          icon={RefreshCw}
          iconColor="activity"
          title={translate('settings.backgroundSync.title')}
          isOn={backgroundSync.isEnabled}
          onChange={(isOn) => showErrorOnFailure(backgroundSync.setEnabled(isOn))}
        />
        <NotificationRow />
        <NavigationRow
          href="/sync-check"
          icon={ListChecks}
          iconColor="info"
          title={translate('syncCheck.title')}
        />
        <NavigationRow
          href="/settings/history"
          icon={ChartColumn}
          iconColor="sleep"
          title={translate('statistics.title')}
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
      <Footnote text={translate(`settings.backgroundSync.notes.${noteName}`)} />
    </Section>
  );
}
