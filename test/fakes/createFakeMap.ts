import type {ComponentType} from 'react';
import {useEffect} from 'react';

import type {MapViewProps} from '@/map/MapViewProps';

export interface FakeMap {
  MapView: ComponentType<MapViewProps>;
  /** `null` while the view is unmounted. */
  props: MapViewProps | null;
  mountCount: number;
  cameraUpdateCount: number;
  /** Thrown by each render while set. */
  renderError: Error | null;
}

export function createFakeMap(): FakeMap {
  const map: FakeMap = {
    MapView,
    props: null,
    mountCount: 0,
    cameraUpdateCount: 0,
    renderError: null,
  };

  function MapView(props: MapViewProps): null {
    useEffect(() => {
      map.mountCount += 1;
    }, []);
    useEffect(() => {
      map.cameraUpdateCount += 1;
    }, [props.camera]);
    useEffect(() => {
      map.props = props;
      return () => {
        map.props = null;
      };
    }, [props]);
    if (map.renderError) {
      throw map.renderError;
    }
    return null;
  }

  return map;
}
