import {createAndroidServices} from '@/native-modules/createAndroidServices';

import {registerRoots} from './registerRoots';

registerRoots(createAndroidServices());
