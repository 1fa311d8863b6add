import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import type {ReadoutLayout} from '@/domain/readouts/readoutLayout';
import {
  DETAIL_LINE_HEIGHT,
  HANDLE_CLEARANCE,
  HORIZONTAL_PADDING,
  VERTICAL_PADDING,
} from '@/domain/readouts/readoutLayout';
import type {Readouts} from '@/domain/readouts/readouts';
import type {HorizontalSide} from '@/models/Geometry';

import OverlayText from '../components/OverlayText';
import {useCornerInset} from '../useCornerInset';
import AltitudeView from './AltitudeView';
import DirectionView from './DirectionView';
import SpeedView from './SpeedView';

export default function ReadoutPanel({
  readouts: {speed, direction, altitude, coordinates},
  layout,
  handleSide,
}: {
  readouts: Readouts;
  layout: ReadoutLayout;
  handleSide: HorizontalSide;
}): ReactElement | null {
  const {arrangement, scale} = layout;
  const handleClearance = HANDLE_CLEARANCE + useCornerInset();
  if (!speed && !direction && !altitude && !coordinates) {
    return null;
  }

  const isAlert = speed?.tone === 'alert';
  const speedView = speed && <SpeedView {...speed} layout={layout} />;
  const detailViews = (
    <>
      {direction && <DirectionView {...direction} layout={layout} />}
      {altitude && <AltitudeView {...altitude} layout={layout} />}
    </>
  );
  const coordinatesView = coordinates && (
    <OverlayText
      testID="coordinates"
      size={11 * scale}
      lineHeight={DETAIL_LINE_HEIGHT * scale}
      weight="medium"
      color="textSecondary">
      {coordinates.text}
    </OverlayText>
  );

  if (arrangement !== 'strip') {
    return (
      <InfoPanel $isAlert={isAlert}>
        {speedView}
        <InfoDetails $isRow={arrangement === 'wide'} $scale={scale}>
          {detailViews}
        </InfoDetails>
        {coordinatesView}
      </InfoPanel>
    );
  }
  return (
    <Strip $isAlert={isAlert} $scale={scale}>
      <StripRow
        $side={handleSide}
        $clearance={coordinates ? 0 : handleClearance}>
        {speedView}
        <StripDetails>{detailViews}</StripDetails>
      </StripRow>
      <StripRow $side={handleSide} $clearance={handleClearance}>
        {coordinatesView}
      </StripRow>
    </Strip>
  );
}

const Panel = styled.View<{$isAlert: boolean}>`
  background-color: ${({theme, $isAlert}) => ($isAlert ? theme.colors.errorContainer : theme.colors.background)};
`;

const InfoPanel = styled(Panel)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const InfoDetails = styled.View<{$isRow: boolean; $scale: number}>`
  flex-direction: ${({$isRow}) => ($isRow ? 'row' : 'column')};
  align-items: center;
  column-gap: ${({$scale}) => 12 * $scale}px;
`;

const Strip = styled(Panel)<{$scale: number}>`
  padding: ${({$scale}) => VERTICAL_PADDING * $scale}px
    ${({$scale}) => HORIZONTAL_PADDING * $scale}px;
`;

const StripRow = styled.View<{$side: HorizontalSide; $clearance: number}>`
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
  ${({$side, $clearance}) => `padding-${$side}: ${$clearance}px;`}
`;

const StripDetails = styled.View`
  flex-grow: 1;
  align-items: flex-end;
`;
