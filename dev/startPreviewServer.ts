import { createServer } from 'node:http';
import path from 'node:path';

import express from 'express';

import { startServer } from './hub/startServer';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

/** Exports the dev entry for the browser and serves it on loopback. Port 0 selects a free port. */
export async function startPreviewServer(port: number): ReturnType<typeof startServer> {
  await runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  return startServer(createServer(app), '127.0.0.1', port);
}
