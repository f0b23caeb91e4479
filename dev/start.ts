import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';
import { runDemoAgent } from './demoAgent';
import {
  METRO_PORT,
  QUIP_PORT,
  SERVER_PORT,
  SMTP_PORT,
  WEB_PORT,
} from './ports';
import { DEMO_DOMAIN } from './seed/demoWorkspace';
import { DEMO_AGENT_NAME } from './seed/seedAgents';
import { seedDemo } from './seed/seedDemo';

const SERVER_URL = `http://localhost:${SERVER_PORT}`;
const HEALTH_POLL_INTERVAL_MS = 500;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (!existsSync('server/node_modules')) {
  exitWithMessage(
    'The server’s packages are missing: run "npm ci --prefix server".',
  );
}

// Imported after the check above, because these modules load the server's packages.
const { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL, hasUser } =
  await import('../server/dev/databases.ts');
const { replaceAgentToken } = await import('../server/dev/agent-tokens.ts');
const { startMailServer } = await import('../server/dev/mail-server.ts');
const { FAKE_QUIP_TOKEN } = await import('../server/dev/quip/fake-account.ts');
const { startFakeQuipServer } =
  await import('../server/dev/quip/fake-quip-server.ts');
const { isServerHealthy } = await import('../server/dev/server-process.ts');

await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL).catch(
  (error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, then set DATABASE_URL=postgres://user:password@host:5432/sheaf_dev`,
    ),
);

let isSeeding = false;
const mail = await startMailServer(SMTP_PORT, (email, code) => {
  if (!isSeeding) {
    console.log(`[mail] Sign-in code for ${email}: ${code}`);
  }
});
const quip = await startFakeQuipServer({ port: QUIP_PORT });

const { result, commands } = concurrently(
  [
    {
      name: 'server',
      command: 'npm --prefix server run --silent dev',
      env: { PORT: SERVER_PORT },
    },
    { name: 'editor', command: 'node editor/build.js --watch' },
    { name: 'web', command: 'vite dev/web -c vite.config.ts --logLevel warn' },
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

while (!(await isServerHealthy(SERVER_URL))) {
  await delay(HEALTH_POLL_INTERVAL_MS);
}
if (!(await hasUser(DEVELOPMENT_DATABASE_URL, `maya@${DEMO_DOMAIN}`))) {
  isSeeding = true;
  await seedDemo(
    { serverUrl: SERVER_URL, codes: mail.codes },
    DEMO_DOMAIN,
  ).catch(error => {
    console.error('The demo workspace could not be created:', error);
    commands.forEach(command => command.kill());
    return result;
  });
  isSeeding = false;
}

const agentToken = await replaceAgentToken(
  DEVELOPMENT_DATABASE_URL,
  `maya@${DEMO_DOMAIN}`,
  DEMO_AGENT_NAME,
);
if (agentToken) {
  runDemoAgent(SERVER_URL, agentToken);
}

console.log(`
Sheaf is running.
  Web      http://localhost:${WEB_PORT}/app/
  Server   ${SERVER_URL}
  Metro    http://localhost:${METRO_PORT}  (then "npm run ios" or "npm run android")
  Mail     ${mail.url}  (sign-in codes are printed here)
  Quip     ${quip.url}  (a fake; token ${FAKE_QUIP_TOKEN})
  Logins   maya@${DEMO_DOMAIN}, sam@${DEMO_DOMAIN}
  Agent    ${agentToken ? `mention @${DEMO_AGENT_NAME} in a comment or a message` : 'revoked'}
`);
