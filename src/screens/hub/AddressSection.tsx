import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import Router from 'lucide-react-native/icons/router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconButton } from '@/components/core/IconButton';
import { IconCaption } from '@/components/core/IconCaption';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { useConnectionActions, useConnectionStatus } from '@/data/connection';
import { useLocalizer } from '@/data/runtime';
import { useRespondingRoute } from '@/data/syncStatus';
import type { Connection } from '@/hub/connection';
import type { ConnectionKind } from '@/hub/hubAddress';
import { type HubRoute, listRoutes } from '@/hub/routes';
import { addLineBreakOpportunities } from '@/i18n/text';
import { NavigationRow } from '@/screens/shared/navigation';
import { useErrorToast } from '@/screens/shared/userActions';

const CONNECTION_KINDS = ['local', 'remote'] as const;

const ICONS_BY_KIND = {
  local: { icon: Router, iconColor: 'vitals' },
  remote: { icon: Cloud, iconColor: 'info' },
} as const;

function RouteDetails({ kind, baseUrl, headers }: HubRoute): ReactElement {
  const { translate } = useLocalizer();
  const respondingKind = useRespondingRoute();
  const isInUse = useConnectionStatus() === 'ok' && respondingKind === kind;

  return (
    <>
      <AppText variant="mono" color="textTertiary">
        {addLineBreakOpportunities(baseUrl)}
      </AppText>
      {headers.length > 0 && (
        <IconCaption
          icon={SlidersHorizontal}
          text={translate('connect.headers.count', { count: headers.length })}
        />
      )}
      {isInUse && (
        <Badge
          variant="plain"
          tone="success"
          icon={Check}
          label={translate('hubSettings.addresses.inUse')}
        />
      )}
    </>
  );
}

function RemoveAddressButton({ kind }: { kind: ConnectionKind }): ReactElement {
  const { translate } = useLocalizer();
  const { removeAddress } = useConnectionActions();
  const showErrorOnFailure = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    showErrorOnFailure(removeAddress(kind));
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={Trash}
        label={translate(`hubSettings.addresses.${kind}.remove`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={translate('hubSettings.addresses.removal.title')}
        description={translate('hubSettings.addresses.removal.description')}
        confirmLabel={translate('hubSettings.addresses.removal.confirm')}
        cancelLabel={translate('common.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Edits the address of `kind`, or adds it when `routes` has none. */
function AddressRow({ kind, routes }: { kind: ConnectionKind; routes: HubRoute[] }): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const route = routes.find((candidate) => candidate.kind === kind);
  const isRemovable = routes.length > 1;
  const href = `/connect?kind=${kind}` as const;

  if (!route) {
    return (
      <NavigationRow
        href={href}
        icon={ICONS_BY_KIND[kind].icon}
        title={translate(`hubSettings.addresses.${kind}.add`)}
        subtitle={translate(`hubSettings.addresses.${kind}.addHint`)}
      />
    );
  }
  return (
    <ListRow
      {...ICONS_BY_KIND[kind]}
      title={translate(`hubSettings.addresses.${kind}.title`)}
      subtitle={<RouteDetails {...route} />}
      hasChevron={!isRemovable}
      control={isRemovable ? <RemoveAddressButton kind={kind} /> : undefined}
      onPress={() => router.navigate(href)}
    />
  );
}

/** The hub's two addresses, and the user whose token the app holds. */
export function AddressSection({ connection }: { connection: Connection }): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const { userName, isAdministrator } = connection;
  const routes = listRoutes(connection);
  const role = translate(`hubSettings.account.${isAdministrator ? 'administrator' : 'member'}`);

  return (
    <Section
      title={translate('hubSettings.addresses.title')}
      action={{ label: translate('common.edit'), onPress: () => router.navigate('/connect') }}
    >
      <ListGroup>
        {CONNECTION_KINDS.map((kind) => (
          <AddressRow key={kind} kind={kind} routes={routes} />
        ))}
        {userName !== null && (
          <NavigationRow
            href="/connect?focus=token"
            icon={KeyRound}
            iconColor="hub"
            title={translate('hubSettings.account.title', { userName })}
            subtitle={role}
          />
        )}
      </ListGroup>
    </Section>
  );
}
