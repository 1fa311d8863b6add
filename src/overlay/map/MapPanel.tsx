import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import styled from 'styled-components/native';

import {hasPositionAtom, mapHealthAtom, mapReloadCountAtom} from '@/atoms/map';
import {overlayStatusAtom} from '@/atoms/readouts';
import {isNarrowWindowAtom} from '@/atoms/windowFrame';
import {isLocationStatus} from '@/domain/overlayStatus';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';

import LiveMap from './LiveMap';
import LiveNorthIndicator from './LiveNorthIndicator';
import LivePositionMarker from './LivePositionMarker';
import MapAttribution from './MapAttribution';
import MapGrid from './MapGrid';

export default function MapPanel(): ReactElement {
  const {services, mapErrorHandler} = useRuntime();
  const status = useAtomValue(overlayStatusAtom);
  const {isBaseLayerAffected} = useAtomValue(mapHealthAtom);
  const reloadCount = useAtomValue(mapReloadCountAtom);
  const isNarrow = useAtomValue(isNarrowWindowAtom);
  const baseLayer = useSetting('baseLayer');

  const hasPosition =
    useAtomValue(hasPositionAtom) && !isLocationStatus(status);
  const hasMap =
    hasPosition && services.configuration.map.sourceUrls[baseLayer] !== null;
  const isLive = status !== 'paused' && status !== 'searchingGps';

  return (
    <Panel>
      {hasMap && (
        <ErrorBoundary
          key={reloadCount}
          fallback={null}
          onError={mapErrorHandler.handleRenderError}>
          <Layer>
            <LiveMap />
          </Layer>
        </ErrorBoundary>
      )}
      {hasMap && !isLive && <Scrim />}
      {(!hasMap || isBaseLayerAffected) && <MapGrid />}
      {hasPosition && (
        <LivePositionMarker size={isNarrow ? 32 : 42} isActive={isLive} />
      )}
      {hasMap && !isNarrow && <LiveNorthIndicator />}
      {hasMap && <MapAttribution isNarrow={isNarrow} />}
    </Panel>
  );
}

const Panel = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  pointer-events: none;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Layer = styled.View`
  position: absolute;
  inset: 0;
`;

const Scrim = styled(Layer)`
  opacity: 0.45;
  background-color: ${({theme}) => theme.colors.background};
`;
