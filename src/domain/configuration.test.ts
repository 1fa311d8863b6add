import {parseConfiguration} from './configuration';

test('a blank variable is null', () => {
  expect(
    parseConfiguration({MAP_NORMAL_URL: ' '}).map.sourceUrls.normal,
  ).toBeNull();
});

test('the encoded map key replaces {key}', () => {
  const {map} = parseConfiguration({
    MAP_TRAFFIC_URL: 'https://tiles.example/{z}?key={key}',
    MAP_API_KEY: 'a&b\r',
  });
  expect(map.sourceUrls.traffic).toBe('https://tiles.example/{z}?key=a%26b');
});

test('revoked ids are separated by commas or spaces', () => {
  expect(
    parseConfiguration({REVOKED_LICENSE_IDS: 'aa, bb cc,'}).revokedLicenseIds,
  ).toEqual(['aa', 'bb', 'cc']);
});
