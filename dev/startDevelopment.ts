import { startFakeHub } from './hub/startFakeHub';
import { ADMIN_LOGIN, ADMIN_TOKEN } from './hub/tokens';
import { runExpo } from './runExpo';

const {
  PORT = '8081',
  HUB_PORT = '8123',
  HUB_HOST = '127.0.0.1',
} = process.env as Record<string, string | undefined>;

/** Runs the fake hub and the dev server until the dev server exits. */
async function startDevelopment(): Promise<void> {
  const appUrl = `http://localhost:${PORT}`;
  const hub = await startFakeHub({
    host: HUB_HOST,
    port: Number(HUB_PORT),
    allowedOrigins: [appUrl, `http://127.0.0.1:${PORT}`],
  });
  console.log(`
  App        ${appUrl}
  Fake hub   ${hub.url}
  Token      ${ADMIN_TOKEN}
  User name  ${ADMIN_LOGIN.username}
  Password   ${ADMIN_LOGIN.password}
`);

  try {
    await runExpo(['start', 'dev', '--port', PORT], { EXPO_PUBLIC_FAKE_HUB_URL: hub.url });
  } finally {
    await hub.close();
  }
}

void startDevelopment();
