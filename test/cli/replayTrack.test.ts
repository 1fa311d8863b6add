import {writeFileSync} from 'node:fs';

import {createFix} from '../builders';
import {getTemporaryPath, runScript} from './runScript';

function serializeFixes(...times) {
  return times.map(time => JSON.stringify(createFix({time}))).join('\n');
}

function replayText(text, ...options) {
  const trackPath = getTemporaryPath('track.jsonl');
  writeFileSync(trackPath, text);
  const result = runScript('replay-track', trackPath, ...options);
  return {
    ...result,
    lines: result.stdout
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
  };
}

test('prints the text of the overlay and the work counts', () => {
  expect(replayText(serializeFixes(7000)).lines).toEqual([
    {
      fixIndex: 0,
      time: 7000,
      speed: '72',
      direction: '42° NE',
      altitude: '347',
      coordinates: '51.15323, 71.43024',
      zoom: 15,
      badge: null,
      notificationCount: 1,
      cameraUpdateCount: 1,
      storageWriteCount: 0,
    },
  ]);
});

test('prints a line for each second of a gap', () => {
  expect(replayText(serializeFixes(0, 6000)).lines.slice(4)).toMatchObject([
    {fixIndex: null, time: 4000, speed: '72', badge: null},
    {fixIndex: null, time: 5000, speed: '--', badge: 'Searching GPS'},
    {fixIndex: 1, time: 6000, speed: '72', badge: null},
  ]);
});

test('prints a line for an ignored fix', () => {
  expect(
    replayText(serializeFixes(1000, 500, 2000)).lines.map(
      line => line.fixIndex,
    ),
  ).toEqual([0, 1, 2]);
});

test('accepts a byte order mark, blank lines and CRLF', () => {
  expect(
    replayText(`\uFEFF${serializeFixes(0)}\r\n\r\n${serializeFixes(1000)}\r\n`)
      .lines,
  ).toHaveLength(2);
});

test('applies settings, including Premium ones', () => {
  expect(
    replayText(
      serializeFixes(0),
      '--settings',
      '{"speedUnit":"kn","zoomMax":10}',
    ).lines,
  ).toMatchObject([{speed: '39', zoom: 10}]);
});

test.each([
  ['{', 'line 3: not a LocationFix (invalid JSON)'],
  ['{"lat":"1"}', 'line 3: not a LocationFix (lat: Expected number'],
  [
    serializeFixes(1e12),
    'line 3: time 1000000000000 is more than 24 hours after 0',
  ],
])('reports the line number of %s', (line, expectedMessage) => {
  expect(replayText(`${serializeFixes(0)}\n\n${line}`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ['{"speedUnit":"mps"}', 'invalid value "mps" for "speedUnit"'],
  ['{"unit":"kn"}', 'unknown field "unit"'],
])('rejects the settings %s', (settings, expectedMessage) => {
  expect(replayText('', '--settings', settings)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
