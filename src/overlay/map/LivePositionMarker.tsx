import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import PositionMarker from '@/assets/PositionMarker';
import {arrowRotationAtom} from '@/atoms/map';

import RotatedView from '../components/RotatedView';

export default function LivePositionMarker({
  size,
  isActive,
}: {
  size: number;
  isActive: boolean;
}): ReactElement {
  const degrees = useAtomValue(arrowRotationAtom);
  return (
    <RotatedView testID="position-marker" degrees={degrees ?? 0}>
      <PositionMarker
        size={size}
        isActive={isActive}
        hasDirection={degrees !== null}
      />
    </RotatedView>
  );
}
