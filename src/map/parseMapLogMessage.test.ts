import {parseMapLogMessage} from './parseMapLogMessage';

describe('parseMapLogMessage', () => {
  test('parses a refused source', () => {
    expect(
      parseMapLogMessage(
        '{Map}[Style]: Failed to load source normal: HTTP status code 403',
      ),
    ).toEqual({resource: 'source', sourceId: 'normal', httpStatus: 403});
  });

  test('parses a failed tile', () => {
    expect(
      parseMapLogMessage(
        'Failed to load tile 14/11442/5473=>16 for source traffic: HTTP status code 500',
      ),
    ).toEqual({resource: 'tile', sourceId: 'traffic', httpStatus: 500});
  });

  test('gives no httpStatus for a connection failure', () => {
    expect(
      parseMapLogMessage(
        'Failed to load tile 9/403/171=>9 for source satellite: timeout',
      ),
    ).toEqual({resource: 'tile', sourceId: 'satellite', httpStatus: null});
  });

  test.each([
    'Request failed due to a permanent error: Canceled',
    'Failed to load tile 14/11442/5473=>14 for source normal: Canceled',
    'Failed to load source annotations: HTTP status code 403',
    'Failed to load glyph range 0-255 for font stack Noto Sans Regular: timeout',
    '',
  ])('ignores "%s"', message => {
    expect(parseMapLogMessage(message)).toBeNull();
  });
});
