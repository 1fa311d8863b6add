import Config from 'react-native-config';

import {createAndroidServices} from '@/native-modules/createAndroidServices';

import {registerRoots} from '../registerRoots';
import {DEV_ENVIRONMENT} from './devEnvironment';
import {FakeLicenseProvider} from './FakeLicenseProvider';

const configuredVariables = Object.entries(Config).filter(([, value]) => value);

registerRoots({
  ...createAndroidServices({
    ...DEV_ENVIRONMENT,
    ...Object.fromEntries(configuredVariables),
  }),
  licenseProvider: new FakeLicenseProvider(),
});
