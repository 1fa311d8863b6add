import {act} from '@testing-library/react-native';

import {parseConfiguration} from '@/domain/configuration';

import {DEV_ENVIRONMENT} from '../../dev/devEnvironment';
import {createTestServices} from '../createTestServices';
import {launchApp} from '../harness/launchApp';
import {enterText, pressButton} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

/** The position of the default fix, the end of the license key, and the map key. */
const SECRET_PATTERN = /51\.15|71\.43|8QZ4|secret-map-key/;

async function runSessionWithSecrets() {
  const services = createTestServices();
  services.configuration = parseConfiguration({
    ...DEV_ENVIRONMENT,
    MAP_API_KEY: 'secret-map-key',
  });
  const app = await launchApp({...PREMIUM, services});
  app.emitFix();
  act(() =>
    app.map.props.onLoadError({
      resource: 'source',
      sourceId: 'normal',
      httpStatus: 403,
    }),
  );
  await pressButton('Contact');
  await enterText('Subject', 'Help');
  await enterText('Message', 'No map');
  await pressButton('Send');
  return app;
}

test('the notification contains no secret', async () => {
  const {overlayHost} = await runSessionWithSecrets();
  expect(JSON.stringify(overlayHost.nativeState)).not.toMatch(SECRET_PATTERN);
});

test('the contact details contain no secret', async () => {
  const {urlLauncher} = await runSessionWithSecrets();
  expect(urlLauncher.openedUrl).not.toMatch(SECRET_PATTERN);
});

test('the app logs nothing', async () => {
  const spies = ['debug', 'info', 'log', 'warn', 'error'].map(level =>
    jest.spyOn(console, level),
  );
  await runSessionWithSecrets();
  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
