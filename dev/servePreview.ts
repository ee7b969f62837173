import path from 'node:path';

import express from 'express';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

/** Exports the dev entry for the browser, and serves it to Playwright on `port`. */
async function servePreview(port: number): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(port, '127.0.0.1');
}

void servePreview(Number(process.argv[2]));
