import { HubState } from '../../../dev/hub/HubState';
import { parsePythonLiteral } from '../../../dev/hub/templates/pythonValues';

function renderTemplate(template: string) {
  const { entityStore, templateRenderer } = new HubState(Date.now, new Set());
  entityStore.setEntity('sensor.steps', '1200', { sensor_key: 'steps' });
  entityStore.setEntity('sensor.weight', '71.4', { sensor_key: 'weight' });
  entityStore.setEntity('sensor.power', '412', {});
  entityStore.setEntity('sun.sun', 'above_horizon', {});
  return templateRenderer.renderTemplate(template, { keys: ['weight'] });
}

it.each([
  ["{{ states('sensor.steps') }} {{ states('sensor.missing') }}", '1200 unknown'],
  ['{{ states.sensor.weight.state }}', '71.4'],
  ['{% for s in states %}{{ s.state }} {% endfor %}', '1200 71.4 412 above_horizon'],
  ["{{ state_attr('sensor.power', 'sensor_key') is none }}", 'True'],
  ["{{ ['a', state_attr('sensor.power', 'push_id')] }}", "['a', None]"],
  ["{{ [states.sensor.power.attributes.get('push_id')] | to_json }}", '[null]'],
  [
    "{% for s in states.sensor if 'sensor_key' in s.attributes %}{{ s.state }}{{ ',' if not loop.last }}{% endfor %}",
    '1200,71.4',
  ],
  [
    '{% for s in states.sensor if s.attributes.sensor_key is defined and s.attributes.sensor_key in keys -%} {{ s.entity_id | tojson }}{% endfor %}',
    '"sensor.weight"',
  ],
])('renders %s', (template, expectedText) => {
  expect(renderTemplate(template)).toBe(expectedText);
});

it('fails to serialize an undefined attribute', () => {
  expect(() => renderTemplate('{{ [states.sensor.power.attributes.push_id] | to_json }}')).toThrow(
    'not JSON serializable',
  );
});

it.each([
  ["[['a', None, True, 1.5],]", [['a', null, true, 1.5]]],
  ['{ "a": "b", }', { a: 'b' }],
  ['["a", null]', '["a", null]'],
  ['12', 12],
  ['012', '012'],
  ['ok', 'ok'],
])('parses the result %s as the hub does', (text, expectedValue) => {
  expect(parsePythonLiteral(text)).toEqual(expectedValue);
});
