import { useNavigation, useRouter } from 'expo-router';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Link2 from 'lucide-react-native/icons/link-2';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useConnection } from '@/data/connection';
import { useSetupActions } from '@/data/device';
import { type AccessPrompt, useAccessPrompt } from '@/data/healthAccess';
import { useLocalizer } from '@/data/runtime';
import { BatteryRestrictionsCard } from '@/screens/background/BatteryRestrictionsCard';
import { useConflictResolution } from '@/screens/device/deviceConflicts';
import { HouseholdSheet } from '@/screens/household/HouseholdSheet';
import { SetupHeader } from '@/screens/shared/headers';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { useOpenHealthSettings } from '@/screens/shared/userActions';

import { HubSetupSection } from './HubSetupSection';
import { ReadAccessSection } from './ReadAccessSection';

const UNAVAILABLE_MESSAGE_NAMES = {
  missing: PLATFORM_NAME === 'android' ? 'healthConnectMissing' : 'appleHealthMissing',
  outdated: 'healthConnectOutdated',
} as const;

/** Explains a health store that cannot be used, or access that the prompt did not grant. */
function AccessBanner({ prompt }: { prompt: AccessPrompt }): ReactElement | null {
  const { translate } = useLocalizer();
  const openSettings = useOpenHealthSettings();
  const { availability, requestStatus, selectedKeys, readStatuses } = prompt;

  if (availability !== 'available') {
    const messageName = UNAVAILABLE_MESSAGE_NAMES[availability];
    return (
      <Banner
        tone="warning"
        icon={HeartOff}
        title={translate(`permissions.${messageName}.title`)}
        description={translate(`permissions.${messageName}.description`)}
      />
    );
  }
  if (requestStatus !== 'success') return null;

  // On Android, opening the prompt's privacy link closes the prompt with nothing granted.
  if (selectedKeys.every((key) => readStatuses[key] === 'denied')) {
    return (
      <Banner
        tone="warning"
        icon={HeartOff}
        title={translate('permissions.nothingAllowed.title')}
        description={translate('permissions.nothingAllowed.description')}
        action={{
          label: translate('permissions.nothingAllowed.action'),
          onPress: prompt.requestAccess,
        }}
      />
    );
  }
  if (!prompt.isBackgroundAccessDenied) return null;
  return (
    <Banner
      tone="info"
      icon={RefreshCwOff}
      title={translate('permissions.backgroundOff.title')}
      description={translate('permissions.backgroundOff.description')}
      action={{ label: translate('common.openSettings'), onPress: openSettings }}
    />
  );
}

interface SetupButtonsProps {
  prompt: AccessPrompt;
  isCompleting: boolean;
  onComplete: () => void;
}

/** Offers the next step, and a way to continue whenever access cannot be requested. */
function SetupButtons({ prompt, isCompleting, onComplete }: SetupButtonsProps): ReactElement {
  const { translate } = useLocalizer();
  const openSettings = useOpenHealthSettings();
  const { availability, requestStatus, selectedKeys } = prompt;
  const completeProps = { isLoading: isCompleting, onPress: onComplete };

  if (requestStatus === 'success' || selectedKeys.length === 0) {
    return <Button {...completeProps} label={translate('common.continue')} />;
  }
  return (
    <>
      {requestStatus === 'error' && (
        <InlineMessage
          tone="error"
          title={translate('permissions.requestFailed.title')}
          hint={translate('permissions.requestFailed.hint')}
        />
      )}
      {/* App Review rejects a button named "Allow" before a system prompt. */}
      {availability === 'available' && (
        <Button
          label={translate('common.continue')}
          isLoading={requestStatus === 'pending'}
          onPress={prompt.requestAccess}
        />
      )}
      {availability === 'outdated' && (
        <Button label={translate('permissions.getHealthConnect')} onPress={openSettings} />
      )}
      {(availability !== 'available' || requestStatus === 'error') && (
        <Button
          {...completeProps}
          variant="secondary"
          label={translate('permissions.continueWithoutAccess')}
        />
      )}
    </>
  );
}

export function PermissionsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const prompt = useAccessPrompt();
  const { prepareHub, completeSetup } = useSetupActions();
  const hasMobileApp = useConnection()?.hasMobileApp !== false;
  const [isDeviceSwitchOn, setIsDeviceSwitchOn] = useState(true);
  const addsDevice = hasMobileApp && isDeviceSwitchOn;

  const { startAction, isPending, error, sheetProps } = useConflictResolution(async (isClaimed) => {
    const conflict = await prepareHub(addsDevice, isClaimed);
    if (conflict || !navigation.isFocused()) return conflict;
    // With no screen below this one, the change of mode shows the dashboard instead of Connect.
    navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ key, name }] }));
    await completeSetup(prompt.selectedKeys);
    return null;
  });

  return (
    <ScrollScreen
      header={<SetupHeader currentStep={2} onBack={() => router.dismissTo('/connect')} />}
      footer={
        <>
          {error && <InlineMessage tone="error" {...error} />}
          <SetupButtons prompt={prompt} isCompleting={isPending} onComplete={startAction} />
        </>
      }
      overlay={<HouseholdSheet {...sheetProps} usesDevice={addsDevice} />}
    >
      <PageTitle
        title={translate(`permissions.title.${PLATFORM_NAME}`)}
        description={translate('permissions.description')}
      />
      <AccessBanner prompt={prompt} />
      {prompt.requestStatus === 'success' && <BatteryRestrictionsCard />}
      <ReadAccessSection prompt={prompt} />
      <HubSetupSection addsDevice={addsDevice} onAddsDeviceChange={setIsDeviceSwitchOn} />
      <Section title={translate('permissions.writeSection')}>
        <ListGroup>
          <ListRow
            icon={Link2}
            iconColor="accent"
            title={translate('permissions.noWrites.title')}
            subtitle={translate('permissions.noWrites.description')}
          />
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
