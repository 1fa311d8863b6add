import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import NorthIndicator from '@/assets/NorthIndicator';
import {northRotationAtom} from '@/atoms/map';

import RotatedView from '../components/RotatedView';

export default function LiveNorthIndicator(): ReactElement {
  const degrees = useAtomValue(northRotationAtom);
  return (
    <Corner testID="north-indicator" degrees={degrees}>
      <NorthIndicator />
    </Corner>
  );
}

const Corner = styled(RotatedView)`
  position: absolute;
  top: 8px;
  right: 8px;
`;
