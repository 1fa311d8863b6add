import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {readoutInsetTopAtom} from '@/atoms/readouts';
import {resizeHandleSideAtom} from '@/atoms/windowFrame';
import {useSetting} from '@/hooks/useSetting';

import MapPanel from '../map/MapPanel';
import LiveReadoutPanel from '../readouts/LiveReadoutPanel';
import ResizeHandle from './ResizeHandle';
import StatusBadge from './StatusBadge';
import WindowShell from './WindowShell';

export default function WindowContent(): ReactElement {
  const isInfoOnly = useSetting('infoOnly');
  const handleSide = useAtomValue(resizeHandleSideAtom);
  const insetTop = useAtomValue(readoutInsetTopAtom);
  return (
    <WindowShell testID="overlay-window">
      {isInfoOnly ? <StatusSpacer $height={insetTop} /> : <MapPanel />}
      <LiveReadoutPanel handleSide={handleSide} />
      <StatusBadge />
      <ResizeHandle side={handleSide} />
    </WindowShell>
  );
}

const StatusSpacer = styled.View<{$height: number}>`
  height: ${({$height}) => $height}px;
`;
