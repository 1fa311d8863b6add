import {createSettings} from '../../../test/builders';
import {getTapCommand} from './tapCommand';

const PAUSED = {isPaused: true, isIconified: false, isHidden: false};

test('a tap on a paused window resumes, whatever the configured action', () => {
  expect(
    getTapCommand('singleTap', PAUSED, createSettings({singleTap: 'iconify'})),
  ).toBe('resume');
});

test('a double tap iconifies a paused window', () => {
  expect(getTapCommand('doubleTap', PAUSED, createSettings())).toBe('iconify');
});

test('a double tap on the icon restores', () => {
  expect(
    getTapCommand(
      'doubleTap',
      {...PAUSED, isIconified: true},
      createSettings(),
    ),
  ).toBe('deiconify');
});
