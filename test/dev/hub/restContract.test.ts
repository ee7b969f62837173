import { startFakeHub } from '../../../dev/hub/startFakeHub';
import recording from '../../fixtures/restExchanges.json';
import { type HttpRequest, sendRequest, TOKENS_BY_AUTH } from './hubRequests';

interface Exchange {
  name: string;
  followsRestart?: boolean;
  request: HttpRequest & { auth: string };
  response: { body: unknown };
}

/** The fields of `/api/config` that the recording omits. */
const INSTALLATION_KEYS = ['latitude', 'longitude', 'elevation', 'components'];

const exchanges: Exchange[] = recording.exchanges;
const responsesByName = new Map<string, unknown>();

/** Truncates times to milliseconds, and reduces a context, whose IDs are random, to its keys. */
function normalizeResponse(response: unknown) {
  const json = JSON.stringify(response).replace(/(\.\d{3})\d{3}\+/g, '$1000+');
  return JSON.parse(json, (key, value) => {
    if (INSTALLATION_KEYS.includes(key)) return undefined;
    return key === 'context' ? Object.keys(value) : value;
  });
}

// Each exchange depends on the earlier ones, so all are replayed once, in order.
beforeAll(async () => {
  // The recorded hub had no entities. A late date keeps the seeds out of every history query.
  let hubTime = Date.parse('2100-01-01T00:00:00Z');
  const hub = await startFakeHub({
    allowedOrigins: ['http://localhost:8081'],
    getTime: () => hubTime,
  });
  for (const entity of hub.listEntities()) hub.deleteEntity(entity.entity_id);

  for (const { name, followsRestart, request, response } of exchanges) {
    const recordedTime = (response.body as { last_updated?: string }).last_updated;
    if (recordedTime) hubTime = Date.parse(recordedTime);
    if (followsRestart) hub.restart();
    responsesByName.set(name, await sendRequest(hub.url, request, TOKENS_BY_AUTH[request.auth]));
  }
  await hub.close();
});

it.each(exchanges)('responds to $name as recorded', ({ name, response }) => {
  expect(normalizeResponse(responsesByName.get(name))).toEqual(normalizeResponse(response));
});
