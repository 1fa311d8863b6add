import {createSettings} from '../../../test/builders';
import {getReadoutLayout} from './readoutLayout';

function getOmittedReadouts(size, settings = {}) {
  const {selection} = getReadoutLayout(size, createSettings(settings));
  return Object.keys(selection).filter(name => !selection[name]);
}

test.each([
  [200, 240, []],
  [200, 150, ['coordinates']],
  [200, 120, ['altitude', 'coordinates']],
  [120, 120, ['degrees', 'altitude', 'coordinates']],
])('a %i×%i window omits %j', (width, height, expected) => {
  expect(getOmittedReadouts({width, height})).toEqual(expected);
});

test('the default window has scale 1', () => {
  expect(
    getReadoutLayout({width: 200, height: 240}, createSettings()).scale,
  ).toBe(1);
});

test('the readouts grow with the window', () => {
  expect(
    getReadoutLayout({width: 300, height: 340}, createSettings()).scale,
  ).toBeGreaterThan(1.2);
});

test('a 200×120 info-only window omits nothing', () => {
  expect(
    getOmittedReadouts({width: 200, height: 120}, {infoOnly: true}),
  ).toEqual([]);
});

test('info-only with every readout off shows the speed', () => {
  const settings = {
    infoOnly: true,
    showSpeed: false,
    showDirection: false,
    showAltitude: false,
    showCoords: false,
  };
  expect(getOmittedReadouts({width: 200, height: 240}, settings)).not.toContain(
    'speed',
  );
});
