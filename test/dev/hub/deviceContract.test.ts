import type { Device } from '../../../dev/hub/devices/Device';
import { decryptPayload } from '../../../dev/hub/devices/encryption';
import type { FakeHub } from '../../../dev/hub/FakeHub';
import { startFakeHub } from '../../../dev/hub/startFakeHub';
import { ADMIN_TOKEN, MFA_LOGIN, NON_ADMIN_LOGIN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';
import recording from '../../fixtures/deviceExchanges.json';
import {
  type HttpRequest,
  registerDevice,
  sendCommand,
  sendRequest,
  sendWebhook,
  TOKENS_BY_AUTH,
} from './hubRequests';

interface Exchange {
  name: string;
  request?: HttpRequest & { auth: string | null };
  webhook?: { type: string; data: unknown };
  response?: unknown;
  auth?: string;
  sent?: object;
  received?: unknown;
}

/** A placeholder, a hexadecimal ID or a ULID. */
const GENERATED_VALUE_PATTERN = /^(<[^>]+>|[0-9a-f]{32}|[0-9A-Z]{26})$/;

/** Only the types of these fields are compared, because they depend on the time or installation. */
const VARIABLE_KEY_PATTERN =
  /^(last_(changed|reported|updated)|\w+_at|when|context|location_name|components)$/;

const exchanges = recording.exchanges as Exchange[];
const resultsByName = new Map<string, { actual: unknown; expected: unknown }>();

/** Maps each generated value of the recording to the fake hub's. */
const substitutions = new Map([['<password>', NON_ADMIN_LOGIN.password]]);
const tokensByAuth = { ...TOKENS_BY_AUTH };
/** Every registration so far, including replaced ones. */
const devices = new Set<Device>();
let hub: FakeHub;

/** What happened on the recorded hub before the named exchange, without being recorded. */
const UNRECORDED_STEPS: Record<string, () => unknown> = {
  create_long_lived_token: () => (tokensByAuth.member = substitutions.get('<token>')!),
  long_lived_token_survives_revoke: () => (tokensByAuth.member = substitutions.get('<token>')!),
  list_refresh_tokens: () => hub.revokeToken(NON_ADMIN_TOKEN),
  register_member: replaceHub,
  state_steps_after_restart: async () => {
    await updateSensor('steps', 200, 'mdi:walk', {
      sample_end: '2027-01-08T10:00:00.000Z',
      last_reset: '2027-01-08T00:00:00.000Z',
    });
    hub.restart();
  },
  state_weight_updated_after_restart: () =>
    updateSensor('weight', 161, 'mdi:scale-bathroom', { sample_end: '2027-01-08T06:00:00.000Z' }),
  replaced_webhook_after_restart: () => hub.restart(),
  rest_state_steps: async () => {
    await replaceHub();
    hub.setUnitSystem('us_customary');
    for (const path of ['/api/states/sensor.health_steps', '/api/states/sensor.my_floors']) {
      await sendRequest(hub.url, { method: 'POST', path, body: { state: '0' } }, ADMIN_TOKEN);
    }
  },
  register_named_weight: async () => {
    const device = await registerDevice(hub, 'Health Zoe');
    substitutions.set('bd4ce53068bcfac1d84af2fdf548327f', device.id);
    devices.add(device);
  },
  list_entity_ids_second_device: () =>
    substitutions.set('4e4b251a30de959278d4db3d38b360f4', getNewestDevice().id),
  list_entity_ids_replacement: () =>
    substitutions.set('ea2e26bbe36325554eeab0259b8e4149', getNewestDevice().id),
  update_before_crash: () => hub.restart(),
  read_states_after_crash: () => hub.crash(Date.parse('2027-01-08T23:24:49.513Z')),
  code_flow_start: () => {
    substitutions.set('"username":"member"', `"username":"${MFA_LOGIN.username}"`);
    substitutions.set('<password>', MFA_LOGIN.password);
  },
};

async function replaceHub() {
  await hub?.close();
  hub = await startFakeHub({ getTime: () => Date.parse('2027-01-08T22:00:00Z') });
  Object.assign(tokensByAuth, TOKENS_BY_AUTH);
}

function getNewestDevice() {
  return [...devices].at(-1)!;
}

function updateSensor(uniqueId: string, state: number, icon: string, attributes: object) {
  const update = {
    type: 'sensor',
    unique_id: uniqueId,
    state,
    icon,
    attributes: { sensor_key: uniqueId, ...attributes },
  };
  return sendWebhook(hub.url, getNewestDevice(), { type: 'update_sensor_states', data: [update] });
}

function getWebhookTarget(exchangeName: string) {
  if (exchangeName === 'wrong_secret') return { ...getNewestDevice(), secret: '0'.repeat(64) };
  if (exchangeName === 'unknown_webhook') return { ...getNewestDevice(), webhookId: 'unknown' };
  return exchangeName.startsWith('replaced_webhook') ? [...devices][0]! : getNewestDevice();
}

async function sendExchange({ name, request, webhook, auth, sent }: Exchange) {
  if (webhook) return sendWebhook(hub.url, getWebhookTarget(name), webhook);
  if (!request) return sendCommand(hub.url, sent!, tokensByAuth[auth!]);
  const { status, body } = await sendRequest(hub.url, request, tokensByAuth[request.auth ?? '']);
  return { status, body };
}

/** An ID keeps its first substitution, so the fake has to use it consistently. */
function collectSubstitutions(recorded: any, actual: any) {
  if (typeof recorded === 'object' && recorded && actual) {
    for (const key of Object.keys(recorded)) collectSubstitutions(recorded[key], actual[key]);
  } else if (GENERATED_VALUE_PATTERN.test(recorded) && typeof actual === 'string') {
    if (recorded.startsWith('<') || !substitutions.has(recorded)) {
      substitutions.set(recorded, actual);
    }
  }
}

function applySubstitutions<Value>(value: Value): Value {
  let json = JSON.stringify(value);
  for (const [recorded, actual] of substitutions) json = json.replaceAll(recorded, actual);
  return JSON.parse(json);
}

function normalizeResponse(response: unknown) {
  return JSON.parse(JSON.stringify(response), (key, value) =>
    VARIABLE_KEY_PATTERN.test(key) ? typeof value : value,
  );
}

// Each exchange depends on the earlier ones, so all are replayed once, in order.
beforeAll(async () => {
  await replaceHub();
  for (const exchange of exchanges) {
    await UNRECORDED_STEPS[exchange.name]?.();
    const actual = await sendExchange(applySubstitutions(exchange));
    const recorded = exchange.response ?? exchange.received;
    for (const device of hub.listDevices()) devices.add(device);
    collectSubstitutions(recorded, actual);
    resultsByName.set(exchange.name, { actual, expected: applySubstitutions(recorded) });
  }
  await hub.close();
});

it.each(exchanges)('responds to $name as recorded', ({ name }) => {
  const { actual, expected } = resultsByName.get(name)!;

  expect(normalizeResponse(actual)).toEqual(normalizeResponse(expected));
});

it("decrypts a message from the hub's own NaCl library", () => {
  const secret = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
  const encryptedData =
    'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAApm04Sg0YrwoWldRb/M6WRTEsgzT7ydpAL3ZIe1cz268=';

  expect(decryptPayload(encryptedData, secret)).toEqual({ success: true });
});
