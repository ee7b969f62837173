import { useRouter } from 'expo-router';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { SetupHeader } from '@/screens/shared/headers';

import { OwnershipSheet } from '../household/OwnershipSheet';
import { AccessBanner } from './AccessBanner';
import { describeSetupFailure } from './describeSetupFailure';
import { PermissionsButtons } from './PermissionsButtons';
import { ReadAccessSection } from './ReadAccessSection';
import { useAccessPrompt } from './useAccessPrompt';
import { useSetupCompletion } from './useSetupCompletion';

export function PermissionsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const prompt = useAccessPrompt();
  const setup = useSetupCompletion(prompt.selectedKeys);
  const failure = describeSetupFailure(prompt, setup, translate);

  return (
    <ScrollScreen
      header={<SetupHeader currentStep={2} onBack={() => router.dismissTo('/connect')} />}
      footer={
        <>
          {failure && <InlineMessage tone="error" {...failure} />}
          <PermissionsButtons prompt={prompt} setup={setup} />
        </>
      }
      overlay={
        <OwnershipSheet
          isVisible={setup.isAskingOwnership}
          entityIds={setup.foreignEntityIds}
          onResolved={setup.finishSetup}
          onClose={setup.dismissQuestion}
        />
      }
    >
      <PageTitle
        title={translate('permissions.title')}
        description={translate('permissions.description')}
      />
      <AccessBanner prompt={prompt} />
      <ReadAccessSection prompt={prompt} />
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
