import {screen} from '@testing-library/react-native';

import {STORAGE_KEYS} from '@/models/storageKeys';

import {DEV_ENTITLEMENT} from '../../dev/FakeLicenseProvider';
import {createTestServices} from '../createTestServices';
import {launchApp} from '../harness/launchApp';
import {getHeading} from '../harness/queries';

test.each([
  '',
  '{"speedUnit":"k',
  'null',
  '42',
  '"text"',
  '[1,2]',
  '{"status":7,"x":"a","width":-1,"opacity":1e999}',
])('the app opens when each record is %j', async json => {
  const services = createTestServices();
  Object.values(STORAGE_KEYS).forEach(key => services.storage.set(key, json));
  await launchApp({services});
  expect(getHeading('Your map is on screen')).toBeOnTheScreen();
});

test.each([
  ['is truncated after the key', JSON.stringify(DEV_ENTITLEMENT).slice(0, 45)],
  [
    'has a field of the wrong type',
    JSON.stringify({...DEV_ENTITLEMENT, lastValidatedAt: 'today'}),
  ],
  [
    'is from a newer version',
    JSON.stringify({...DEV_ENTITLEMENT, status: 'family', seats: [1, 2]}),
  ],
])('the license survives a record that %s', async (_fault, json) => {
  const services = createTestServices();
  services.storage.set(STORAGE_KEYS.entitlement, json);
  services.licenseProvider.isOffline = true;
  await launchApp({services});
  expect(screen.getByText('Active on this device')).toBeOnTheScreen();
});
