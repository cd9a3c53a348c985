const {emails, password, pin} = require('../logins.json');
const {ENVIRONMENT, buildServerEnvironment} = require('./environment');
const {
  buildServerCommands,
  runCommands,
  runManagementCommand,
} = require('./processes');

const env = buildServerEnvironment({apiPort: ENVIRONMENT.API_PORT});

runManagementCommand('prepare_database --seed', env);

console.log(`
  Browser preview  http://localhost:${env.PREVIEW_PORT}/preview
  API              ${env.PUBLIC_URL}
  Metro            http://localhost:${env.METRO_PORT}
  Test logins      ${Object.values(emails).join(', ')}
  Password         ${password}
  Shared mode      As a Supervisor, turn it on in More, Settings, and choose the PIN ${pin}
  File to import   dev/sample-register.csv (Assets, Import)
`);

runCommands(
  [
    ...buildServerCommands(env, {
      uvicornOptions: '--reload --reload-dir config --reload-dir kitproof',
    }),
    {
      name: 'metro',
      command: `react-native start --port ${env.METRO_PORT} --no-interactive`,
    },
    {name: 'preview', command: 'node dev/scripts/servePreview.js'},
  ],
  env,
);
