import type {ReactElement} from 'react';
import {memo} from 'react';

import DirectionArrow from '@/assets/DirectionArrow';
import type {ReadoutLayout} from '@/domain/readouts/readoutLayout';
import {DETAIL_FONT_SIZE} from '@/domain/readouts/readoutLayout';
import type {DirectionReadout} from '@/domain/readouts/readouts';

import RotatedView from '../components/RotatedView';
import DetailRow from './DetailRow';

function DirectionView({
  text,
  tone,
  degrees,
  layout,
}: DirectionReadout & {layout: ReadoutLayout}): ReactElement {
  const arrow = (
    <RotatedView degrees={degrees ?? 0}>
      <DirectionArrow
        size={DETAIL_FONT_SIZE * layout.scale}
        isActive={tone === 'normal'}
        isFilled={degrees !== null}
      />
    </RotatedView>
  );
  return (
    <DetailRow
      testID="direction"
      text={text}
      tone={tone}
      icon={arrow}
      layout={layout}
    />
  );
}

export default memo(DirectionView);
