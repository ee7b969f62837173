import type { HubAccount } from './account';
import { type Connection, connectionSchema } from './connection';
import type { ParsedAddress } from './connectionInput';
import { type HubRoute, listRoutes, serializeRoutes } from './routes';

/** What a successful Test or sign-in has established. */
export interface TestedConnection {
  route: HubRoute;
  token: string;
  isTokenCreatedByApp: boolean;
  account: HubAccount;
  /** The Wi-Fi subnet on which a new local address responded. */
  homeSubnet: string | null;
}

export function addHomeSubnet(homeSubnets: string[], subnet: string | null): string[] {
  return subnet === null || homeSubnets.includes(subnet) ? homeSubnets : [...homeSubnets, subnet];
}

/** Returns the saved route that a typed address repeats without a change. */
export function findSavedRoute(
  connection: Connection,
  { kind, origins, headers }: ParsedAddress,
): HubRoute | undefined {
  return listRoutes(connection).find(
    (route) =>
      route.kind === kind &&
      route.baseUrl === origins[0] &&
      JSON.stringify(route.headers) === JSON.stringify(headers),
  );
}

/** Fills in what a proxy withheld. Behind it only REST states work, and they need an administrator. */
function completeAccount({
  hasMobileApp = false,
  isAdministrator = true,
  userName = null,
}: HubAccount): Required<HubAccount> {
  return { hasMobileApp, isAdministrator, userName };
}

/** Returns the connection to a hub for which the user has yet to complete the setup. */
export function createConnection(tested: TestedConnection): Connection {
  return connectionSchema.parse({
    ...serializeRoutes(tested.route),
    ...completeAccount(tested.account),
    token: tested.token,
    isTokenCreatedByApp: tested.isTokenCreatedByApp,
    homeSubnets: addHomeSubnet([], tested.homeSubnet),
    shouldAddDevice: false,
  });
}

/** Replaces the token and the address of the tested kind, and keeps everything else. */
export function editConnection(connection: Connection, tested: TestedConnection): Connection {
  const { route, token, account } = tested;
  const otherRoute = listRoutes(connection).find(
    ({ kind, baseUrl }) => kind !== route.kind && baseUrl !== route.baseUrl,
  );
  const editedConnection = {
    ...connection,
    ...serializeRoutes(route, otherRoute),
    homeSubnets: addHomeSubnet(connection.homeSubnets, tested.homeSubnet),
  };
  if (token === connection.token) return { ...editedConnection, ...account };

  return {
    ...editedConnection,
    ...completeAccount({ hasMobileApp: connection.hasMobileApp, ...account }),
    token,
    isTokenCreatedByApp: tested.isTokenCreatedByApp,
  };
}
