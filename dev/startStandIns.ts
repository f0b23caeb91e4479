import { createInterface } from 'node:readline';
import concurrently from 'concurrently';
import { METRO_PORT, SERVER_PORT, WEB_PORT } from './ports';
import { createStandInApi } from './servers/standInApi';
import { MODES, startStandInServer } from './servers/standInServer';

// The dev entry points look for the server on this port, a phone on this machine's network address.
const standIn = await startStandInServer({
  handleCall: createStandInApi(),
  port: SERVER_PORT,
  host: '::',
});

concurrently(
  [
    { name: 'editor', command: 'node editor/build.js --watch' },
    { name: 'web', command: 'vite dev/web -c vite.config.ts --logLevel warn' },
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
).result.then(
  () => process.exit(0),
  () => process.exit(1),
);

console.log(`
Sheaf is running against the in-memory stand-ins.
  Web      http://localhost:${WEB_PORT}/app/
  Metro    http://localhost:${METRO_PORT}  (then "npm run ios" or "npm run android")
  Login    any address, and any six digits
  Mode     type one and press Enter: ${MODES.join(', ')}
`);

for await (const line of createInterface({ input: process.stdin })) {
  const mode = MODES.find(candidate => candidate === line.trim());
  if (mode) {
    standIn.setMode(mode);
  }
  console.log(
    mode ? `The mode is ${mode}.` : `Expected one of: ${MODES.join(', ')}`,
  );
}
