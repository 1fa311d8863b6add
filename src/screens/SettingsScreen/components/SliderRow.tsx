import Slider from '@react-native-community/slider';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useRef} from 'react';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import RowShell from '@/components/RowShell';
import {clampNumber} from '@/domain/math';
import type {Range} from '@/models/Settings';

/** The step buttons provide the 48 dp touch targets that Android's slider lacks. */
export default function SliderRow({
  label,
  description,
  value,
  valueText,
  range,
  hasLockedValues = false,
  onChange,
  onSlide = onChange,
}: {
  label: string;
  description?: string;
  value: number;
  valueText: string;
  range: Range;
  hasLockedValues?: boolean;
  /** A release, a step button or a TalkBack adjustment. */
  onChange(value: number): void;
  /** Each value while the thumb is dragged. */
  onSlide?(value: number): void;
}): ReactElement {
  const {colors} = useTheme();
  const isSliding = useRef(false);

  function stepValue(step: number): void {
    onChange(clampNumber(value + step, range.min, range.max));
  }

  function handleRelease(releasedValue: number): void {
    isSliding.current = false;
    onChange(releasedValue);
  }

  return (
    <View>
      <RowShell
        label={label}
        description={description}
        trailing={
          <Value>
            {hasLockedValues && <Icon icon={Lock} color="warning" size={14} />}
            <AppText color="textSecondary">{valueText}</AppText>
          </Value>
        }
      />
      <Controls>
        <IconButton
          icon={Minus}
          color="textSecondary"
          label={`${label}: decrease`}
          onPress={() => stepValue(-1)}
        />
        <StyledSlider
          role="slider"
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={1}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.brand}
          onSlidingStart={() => (isSliding.current = true)}
          onValueChange={nextValue =>
            isSliding.current ? onSlide(nextValue) : onChange(nextValue)
          }
          onSlidingComplete={handleRelease}
        />
        <IconButton
          icon={Plus}
          color="textSecondary"
          label={`${label}: increase`}
          onPress={() => stepValue(1)}
        />
      </Controls>
    </View>
  );
}

const Value = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;

const Controls = styled.View`
  flex-direction: row;
  margin: -14px -14px 0;
`;

const StyledSlider = styled(Slider)`
  flex: 1;
`;
