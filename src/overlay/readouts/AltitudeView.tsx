import Mountain from 'lucide-react-native/icons/mountain';
import type {ReactElement} from 'react';
import {memo} from 'react';

import Icon from '@/components/Icon';
import type {ReadoutLayout} from '@/domain/readouts/readoutLayout';
import {DETAIL_FONT_SIZE} from '@/domain/readouts/readoutLayout';
import type {AltitudeReadout} from '@/domain/readouts/readouts';

import DetailRow from './DetailRow';

function AltitudeView({
  text,
  tone,
  unit,
  layout,
}: AltitudeReadout & {layout: ReadoutLayout}): ReactElement {
  return (
    <DetailRow
      testID="altitude"
      text={unit ? `${text} ${unit}` : text}
      tone={tone}
      icon={
        <Icon
          icon={Mountain}
          color="textDisabled"
          size={DETAIL_FONT_SIZE * layout.scale}
        />
      }
      layout={layout}
    />
  );
}

export default memo(AltitudeView);
