import {createSettings} from '../../test/builders';
import {mergeSettings} from './settingsUpdate';

test.each([
  [{zoomMin: 19}, {zoomMin: 19, zoomMax: 19}],
  [{zoomMax: 5}, {zoomMin: 5, zoomMax: 5}],
])('%j moves the other zoom limit', (changes, expected) => {
  expect(mergeSettings(createSettings(), changes)).toMatchObject(expected);
});

test.each([
  ['iconify', 'pause'],
  ['none', 'none'],
])('single tap iconify changes double tap %s to %s', (doubleTap, expected) => {
  expect(
    mergeSettings(createSettings({doubleTap}), {singleTap: 'iconify'})
      .doubleTap,
  ).toBe(expected);
});
