import { parse } from 'yaml';

import { createDiagnosticReport } from '@/runtime/diagnosticReport';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

let report: string;

beforeEach(async () => {
  await app.buyPro();
  app.addSample('weight', 83.7);
  await app.connectHub(['weight']);
  await app.context.household.setPersonName('Anna');
  await app.saveBinding();
  app.context.reportError(
    new Error(`83.7 kg of Anna at ${hub.url} with ${ADMIN_TOKEN}`),
    'readMetric',
  );
  hub.setProxyStatus(502);
  await app.runSync();
  report = createDiagnosticReport(app.runtime, app.context, { hub: 'failed' });
});

it('has the status, the checks, the runs and the errors', () => {
  expect(parse(report)).toMatchObject({
    status: 'serverError',
    checks: { hub: 'failed' },
    runs: expect.arrayContaining([
      '2027-01-08T11:00:00.000Z manual foreground serverError sent=0 pending=0',
    ]),
    errors: [expect.stringContaining('readMetric Error')],
  });
});

it.each(['127.0.0.1', '192.168', ADMIN_TOKEN, 'anna', 'bathroom', '83.7', 'weight'])(
  'does not contain %s',
  (text) => {
    expect(report.toLowerCase()).not.toContain(text);
  },
);
