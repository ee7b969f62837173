import { createHttpHubClient } from '@/hub/createHttpHubClient';
import { MAX_RESPONSE_MEGABYTES } from '@/hub/hubHttp';

import { setUpStubServer } from './setUpStubServer';

const server = setUpStubServer();
const createClient = () => createHttpHubClient({ baseUrl: server.url, token: 'token' });

const ENTITY = {
  entity_id: 'sensor.health_weight',
  state: '71.4',
  attributes: { sample_end: '2026-03-02T07:00:00Z' },
  last_changed: '2026-03-02T07:00:01.149946+00:00',
};

describe('listStates', () => {
  it('truncates microseconds', async () => {
    server.setResponse(200, [ENTITY]);

    expect(await createClient().listStates()).toMatchObject([
      { lastChangedAt: Date.parse('2026-03-02T07:00:01.149Z') },
    ]);
  });

  it.each([
    ['null', null],
    ['an entity without an ID', { ...ENTITY, entity_id: undefined }],
    ['an entity with a null state', { ...ENTITY, state: null }],
    ['an entity with text as attributes', { ...ENTITY, attributes: 'text' }],
    ['an entity with an invalid time', { ...ENTITY, last_changed: 'yesterday' }],
  ])('omits %s and keeps the others', async (_description, malformedEntity) => {
    server.setResponse(200, [malformedEntity, { ...ENTITY, entity_id: 'sensor.valid' }]);

    expect(await createClient().listStates()).toMatchObject([{ entityId: 'sensor.valid' }]);
  });

  it('returns all of 50,000 entities', async () => {
    server.setResponse(200, Array(50_000).fill(ENTITY));

    expect(await createClient().listStates()).toHaveLength(50_000);
  });

  it('refuses a response above the size limit', async () => {
    server.setResponse(200, '[]'.padEnd(MAX_RESPONSE_MEGABYTES * 1_000_000 + 1));

    await expect(createClient().listStates()).rejects.toMatchObject({ code: 'responseTooLarge' });
  });

  it('reports a connection dropped in the middle of the body as unreachable', async () => {
    server.setListener((request, response) => response.write('[', () => request.socket.destroy()));

    await expect(createClient().listStates()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('postState', () => {
  it.each([
    ['value', { state: '71.9', attributes: ENTITY.attributes }],
    ['sample end', { state: '71.4', attributes: { sample_end: '2026-03-03T07:00:00Z' } }],
  ])('is not confirmed when a redirect returns the previous %s', async (_description, update) => {
    server.setListener((request, response) => {
      if (request.method === 'POST') response.writeHead(301, { Location: request.url }).end();
      else response.end(JSON.stringify(ENTITY));
    });

    await expect(createClient().postState(ENTITY.entity_id, update)).rejects.toMatchObject({
      code: 'notConfirmed',
    });
  });
});
