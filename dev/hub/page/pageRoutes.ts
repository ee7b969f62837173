import path from 'node:path';

import express, { Router } from 'express';
import { z } from 'zod';

import { type ColorName, COLORS } from '@/theme/tokens';

import { faultSettingsSchema } from '../FaultInjector';
import { hubSettingsSchema } from '../hubConfig';
import type { HubState } from '../HubState';
import { getPageSnapshot } from './pageSnapshot';

const FONT_PACKAGES = ['@expo-google-fonts/sora', '@expo-google-fonts/jetbrains-mono'];

const stateEditSchema = z.object({ entityId: z.string(), state: z.string() });
const deviceRemovalSchema = z.object({ deviceId: z.string() });

/** Serves the page at `/` and the routes under `/control` that it calls. */
export function createPageRouter(hubState: HubState): Router {
  const router = Router();

  router.use(express.static(path.join(__dirname, 'public')));
  for (const packageName of FONT_PACKAGES) {
    router.use('/fonts', express.static(path.dirname(require.resolve(packageName))));
  }
  router.get('/colors.css', (_request, response) => {
    response.type('css').send(createColorStylesheet());
  });

  router.get('/control/snapshot', (_request, response) => {
    response.json(getPageSnapshot(hubState));
  });
  // PUT needs a CORS preflight, so a page from another origin cannot call these routes.
  router.put('/control/state', express.json(), (request, response) => {
    const { entityId, state } = stateEditSchema.parse(request.body);
    hubState.entityStore.setEntity(entityId, state);
    response.sendStatus(204);
  });
  router.put('/control/settings', express.json(), (request, response) => {
    hubState.faults.updateSettings(faultSettingsSchema.partial().parse(request.body));
    hubState.updateSettings(hubSettingsSchema.partial().parse(request.body));
    response.sendStatus(204);
  });
  router.put('/control/restart', (_request, response) => {
    hubState.restart();
    response.sendStatus(204);
  });
  router.put('/control/crash', (_request, response) => {
    hubState.startFromSavedStates();
    response.sendStatus(204);
  });
  router.put('/control/device-removal', express.json(), (request, response) => {
    hubState.deviceRegistry.removeDevice(deviceRemovalSchema.parse(request.body).deviceId);
    response.sendStatus(204);
  });

  return router;
}

/** Declares the app's color tokens as CSS custom properties. */
function createColorStylesheet(): string {
  const declarations = (Object.keys(COLORS.dark) as ColorName[]).map(
    (name) => `--${name}: light-dark(${COLORS.light[name]}, ${COLORS.dark[name]});`,
  );
  return `:root { color-scheme: dark light; ${declarations.join(' ')} }`;
}
