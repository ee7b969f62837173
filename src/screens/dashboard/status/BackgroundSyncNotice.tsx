import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { useLocalizer } from '@/data/runtime';
import { useBackgroundSync } from '@/screens/shared/useBackgroundSync';

interface BackgroundSyncNoticeProps {
  /** Closes the enclosing sheet, which would cover the toast of a failed fix. */
  onFixStart: () => void;
}

/** Says when background sync or the health store's background access is off, and offers the fix. */
export function BackgroundSyncNotice({
  onFixStart,
}: BackgroundSyncNoticeProps): ReactElement | null {
  const { translate } = useLocalizer();
  const { isEnabled, isAccessMissing, setEnabled, openAccessSettings } = useBackgroundSync();
  if (isEnabled && !isAccessMissing) return null;

  function applyFix(): void {
    onFixStart();
    if (isAccessMissing) openAccessSettings();
    else setEnabled(true);
  }

  const cause = isAccessMissing ? 'accessOff' : 'syncOff';
  return (
    <Banner
      tone="warning"
      icon={RefreshCwOff}
      title={translate(`dashboard.background.${cause}.title`)}
      description={translate(`dashboard.background.${cause}.description`)}
      action={{ label: translate(`dashboard.background.${cause}.action`), onPress: applyFix }}
    />
  );
}
