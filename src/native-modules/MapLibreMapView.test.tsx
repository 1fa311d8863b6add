import {
  Camera,
  LogManager,
  OfflineManager,
} from '@maplibre/maplibre-react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';

import type {MapCamera, MapViewProps} from '@/map/MapViewProps';

import MapLibreMapView from './MapLibreMapView';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibreMap',
  Camera: jest.fn(() => null),
  LogManager: {onLog: jest.fn()},
  OfflineManager: {
    setMaximumAmbientCacheSize: jest.fn(() => Promise.resolve()),
  },
}));

const PROPS: MapViewProps = {
  mapStyle: {version: 8, sources: {}, layers: []},
  camera: {center: [71.43, 51.15], zoom: 14, bearing: 42, durationMs: 0},
  onLoadError: () => {},
};
const NEXT_CAMERA: MapCamera = {
  center: [71.44, 51.16],
  zoom: 15,
  bearing: 50,
  durationMs: 1000,
};

function getCameraProps() {
  return jest.mocked(Camera).mock.lastCall?.[0];
}

function emitLogMessage(message: string) {
  const handleLog = jest.mocked(LogManager.onLog).mock.lastCall?.[0];
  return handleLog?.({level: 'error', tag: 'Mbgl', message});
}

describe('MapLibreMapView', () => {
  test('starts at the first camera', () => {
    render(<MapLibreMapView {...PROPS} />);

    expect(getCameraProps()?.initialViewState).toEqual({
      center: [71.43, 51.15],
      zoom: 14,
      bearing: 42,
    });
  });

  test('moves linearly to the next camera', () => {
    const {rerender} = render(<MapLibreMapView {...PROPS} />);
    rerender(<MapLibreMapView {...PROPS} camera={NEXT_CAMERA} />);

    expect(getCameraProps()).toMatchObject({
      center: [71.44, 51.16],
      zoom: 15,
      bearing: 50,
      duration: 1000,
      easing: 'linear',
    });
  });

  test('does not serialize the style again for a camera change', () => {
    const mapStyle = {...PROPS.mapStyle, toJSON: jest.fn(() => PROPS.mapStyle)};
    const {rerender} = render(
      <MapLibreMapView {...PROPS} mapStyle={mapStyle} />,
    );
    rerender(
      <MapLibreMapView {...PROPS} mapStyle={mapStyle} camera={NEXT_CAMERA} />,
    );

    expect(mapStyle.toJSON).toHaveBeenCalledTimes(1);
    expect(screen.root.props.mapStyle).toBe(JSON.stringify(PROPS.mapStyle));
  });

  test('sets the cache size once across mounts', () => {
    render(<MapLibreMapView {...PROPS} />);
    fireEvent(screen.root, 'didFinishLoadingStyle');
    screen.unmount();
    render(<MapLibreMapView {...PROPS} />);
    fireEvent(screen.root, 'didFinishLoadingStyle');

    expect(OfflineManager.setMaximumAmbientCacheSize).toHaveBeenCalledTimes(1);
  });

  test('reports a logged failure to the latest onLoadError', () => {
    const onLoadError = jest.fn();
    const {rerender} = render(<MapLibreMapView {...PROPS} />);
    rerender(<MapLibreMapView {...PROPS} onLoadError={onLoadError} />);

    emitLogMessage('Failed to load source normal: HTTP status code 403');

    expect(onLoadError).toHaveBeenCalledWith({
      resource: 'source',
      sourceId: 'normal',
      httpStatus: 403,
    });
  });

  test('suppresses console output for an unrecognized message', () => {
    render(<MapLibreMapView {...PROPS} />);

    expect(emitLogMessage('Unable to parse tiles.test/?key=secret')).toBe(true);
  });
});
