import { startFakeHub } from '../../../dev/hub/startFakeHub';
import recording from '../../fixtures/restExchanges.json';
import { TOKENS_BY_AUTH } from './tokensByAuth';

interface Exchange {
  name: string;
  followsRestart?: boolean;
  request: { method: string; path: string; auth: string; body: unknown; headers?: object };
  response: { body: unknown };
}

const exchanges: Exchange[] = recording.exchanges;
const responsesByName = new Map<string, unknown>();

async function sendRequest(
  baseUrl: string,
  { method, path, auth, body, headers }: Exchange['request'],
) {
  const token = TOKENS_BY_AUTH[auth];
  const response = await fetch(baseUrl + path, {
    method,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    body: body === null || typeof body === 'string' ? body : JSON.stringify(body),
  });
  const contentType = response.headers.get('Content-Type')?.split(';')[0] ?? null;
  return {
    status: response.status,
    contentType,
    location: response.headers.get('Location'),
    allowedOrigin: response.headers.get('Access-Control-Allow-Origin'),
    body: contentType === 'application/json' ? await response.json() : await response.text(),
  };
}

/** Truncates times to milliseconds, and reduces a context, whose IDs are random, to its keys. */
function normalizeResponse(response: unknown) {
  const json = JSON.stringify(response).replace(/(\.\d{3})\d{3}\+/g, '$1000+');
  return JSON.parse(json, (key, value) => (key === 'context' ? Object.keys(value) : value));
}

// Each exchange depends on the earlier ones, so all are replayed once, in order.
beforeAll(async () => {
  // The recorded hub had no entities. A late date keeps the seeds out of every history query.
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2100-01-01T00:00:00Z'));
  const hub = await startFakeHub({ allowedOrigins: ['http://localhost:8081'] });
  for (const entity of hub.listEntities()) hub.deleteEntity(entity.entity_id);

  for (const { name, followsRestart, request, response } of exchanges) {
    const recordedTime = (response.body as { last_updated?: string }).last_updated;
    if (recordedTime) nowSpy.mockReturnValue(Date.parse(recordedTime));
    if (followsRestart) hub.restart();
    responsesByName.set(name, await sendRequest(hub.url, request));
  }

  nowSpy.mockRestore();
  await hub.close();
});

it.each(exchanges)('responds to $name as recorded', ({ name, response }) => {
  expect(normalizeResponse(responsesByName.get(name))).toEqual(normalizeResponse(response));
});
