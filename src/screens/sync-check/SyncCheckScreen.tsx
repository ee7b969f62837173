import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { playSuccessHaptic } from '@/components/core/feedback';
import { ListGroup } from '@/components/core/ListGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Footnote, Section } from '@/components/layout/Section';
import { useBackgroundSync, usePowerRestrictions } from '@/data/background';
import { useDiagnosticReport } from '@/data/diagnostics';
import { useSyncRuns } from '@/data/log';
import { useLocalizer, useNow } from '@/data/runtime';
import { useHasBackgroundRegistrationFailed, useSyncStatus } from '@/data/syncStatus';
import { BackHeader } from '@/screens/shared/headers';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { useManualSync } from '@/screens/shared/syncActions';
import { useErrorToast } from '@/screens/shared/userActions';
import { describeStatus, LAST_SYNC_RESOLUTION_MS } from '@/screens/sync-status/statusText';
import { SyncDiagram } from '@/screens/sync-status/SyncDiagram';
import type { SyncStatus } from '@/sync/status';
import { SPACING } from '@/theme/tokens';

import { CheckRow } from './CheckRow';
import { createChecks } from './checks';
import { RunTimeline } from './RunTimeline';

function StatusSummary({ status }: { status: SyncStatus }): ReactElement {
  const { translate } = useLocalizer();
  const { tone, title } = describeStatus(status, translate);

  return (
    <Card role="status" variant={tone === 'success' ? 'gradient' : 'plain'} style={styles.summary}>
      <SyncDiagram status={status} tone={tone} />
      <AppText variant="heading">{title}</AppText>
    </Card>
  );
}

export function SyncCheckScreen(): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const status = useSyncStatus();
  const runs = useSyncRuns() ?? [];
  const backgroundSync = useBackgroundSync();
  const now = useNow(LAST_SYNC_RESOLUTION_MS);
  const runManualSync = useManualSync();
  const createReport = useDiagnosticReport();
  const [wasCopied, setWasCopied] = useState(false);
  const showErrorOnFailure = useErrorToast();

  const checks = createChecks({
    status,
    runs,
    isBackgroundEnabled: backgroundSync.isEnabled,
    backgroundAccess: backgroundSync.access,
    hasRegistrationFailed: useHasBackgroundRegistrationFailed(),
    activeRestrictions: usePowerRestrictions().activeRestrictions,
    platformName: PLATFORM_NAME,
    now,
    localizer,
  });

  async function copyDiagnostics(): Promise<void> {
    const report = createReport(
      Object.fromEntries(checks.map(({ name, result }) => [name, result])),
    );
    if (!(await setStringAsync(report))) {
      throw new Error('The clipboard refused the diagnostic report');
    }
    setWasCopied(true);
    playSuccessHaptic();
  }

  return (
    <ScrollScreen header={<BackHeader title={translate('syncCheck.title')} />}>
      <StatusSummary status={status} />
      <Section
        title={translate('syncCheck.checksTitle')}
        action={{ label: translate('syncCheck.checkAgain'), onPress: () => void runManualSync() }}
      >
        <ListGroup>
          {checks.map((check) => (
            <CheckRow key={check.name} {...check} />
          ))}
        </ListGroup>
      </Section>
      <RunTimeline runs={runs} now={now} />
      <Button
        variant="secondary"
        icon={wasCopied ? CopyCheck : Copy}
        label={translate(`syncCheck.diagnostics.${wasCopied ? 'copied' : 'copy'}`)}
        onPress={() => showErrorOnFailure(copyDiagnostics())}
      />
      <Footnote text={translate('syncCheck.diagnostics.footnote')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.small, padding: SPACING.large },
});
