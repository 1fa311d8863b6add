import {fireEvent, screen} from '@testing-library/react-native';

import {settingsAtom, updateSettingsAtom} from '@/atoms/settings';
import {DEFAULT_SETTINGS} from '@/models/Settings';

import {DEV_LICENSE_KEY} from '../../dev/FakeLicenseProvider';
import {launchApp} from '../harness/launchApp';
import {
  getHeading,
  pressButton,
  releaseSlider,
  selectOption,
} from '../harness/queries';
import {PREMIUM, startProcess} from '../harness/startProcess';

describe.each([
  [
    'satellite',
    {baseLayer: 'satellite'},
    () => selectOption('Map layer', 'Satellite, Premium'),
  ],
  [
    'terrain',
    {baseLayer: 'terrain'},
    () => selectOption('Map layer', 'Terrain, Premium'),
  ],
  ['traffic', {traffic: true}, () => pressButton('Traffic, Premium')],
  [
    'zoom range',
    {zoomMin: 10, zoomMax: 15},
    () => pressButton('Zoom range, Premium'),
  ],
  ['opacity below 80', {opacity: 79}, () => releaseSlider('Opacity', 79)],
  ['double tap', {doubleTap: 'none'}, () => pressButton('Double tap, Premium')],
  ['theme', {theme: 'dark'}, () => selectOption('Theme', 'Dark, Premium')],
])('%s', (_name, lockedValues, selectFeature) => {
  test('opens Premium and keeps its value on the free tier', async () => {
    const {runtime} = await launchApp();
    await pressButton('Settings');
    await selectFeature();
    expect(getHeading('Premium')).toBeOnTheScreen();
    expect(runtime.store.get(settingsAtom)).toEqual(DEFAULT_SETTINGS);
  });

  test('is refused by the settings writer on the free tier', () => {
    const {store} = startProcess().runtime;
    expect(store.set(updateSettingsAtom, lockedValues)).toBe('locked');
  });

  test('reverts when the key is refused', async () => {
    const {runtime, licenseProvider} = startProcess({
      ...PREMIUM,
      settings: lockedValues,
    });
    expect(runtime.store.get(settingsAtom)).toMatchObject(lockedValues);

    licenseProvider.isKeyRevoked = true;
    await runtime.entitlementService.revalidateLicense();
    expect(runtime.store.get(settingsAtom)).toEqual(DEFAULT_SETTINGS);
  });
});

test('a locked slider value that TalkBack selects opens Premium', async () => {
  await launchApp();
  await pressButton('Settings');
  fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 79);
  expect(
    await screen.findByRole('heading', {name: 'Premium'}),
  ).toBeOnTheScreen();
});

test('a lapse keeps the free values', () => {
  const settings = {opacity: 80, speedUnit: 'kn', northUp: true};
  const {runtime} = startProcess({...PREMIUM, settings});
  runtime.entitlementService.deactivateLicense();
  expect(runtime.store.get(settingsAtom)).toMatchObject(settings);
});

test('a later activation does not restore reverted values', async () => {
  const {runtime} = startProcess({...PREMIUM, settings: {theme: 'dark'}});
  runtime.entitlementService.deactivateLicense();
  await runtime.entitlementService.activateLicense(DEV_LICENSE_KEY);
  expect(runtime.store.get(settingsAtom).theme).toBe('auto');
});

test('on the free tier, double tap is the opposite of single tap', async () => {
  await launchApp();
  await pressButton('Settings');
  await selectOption('Single tap', 'Iconify');
  expect(screen.getByLabelText('Double tap, Premium')).toHaveTextContent(
    /Pause/,
  );
});
