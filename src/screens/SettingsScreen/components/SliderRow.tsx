import Slider from '@react-native-community/slider';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import RowShell from '@/components/RowShell';
import {MIN_TOUCH_TARGET} from '@/constant/layout';
import {clampNumber} from '@/domain/math';
import type {Range} from '@/models/Settings';

export default function SliderRow({
  label,
  description,
  value,
  valueText,
  range,
  hasLockedValues = false,
  hasStepButtons = false,
  onChange,
  onRelease,
}: {
  label: string;
  description?: string;
  value: number;
  valueText: string;
  range: Range;
  hasLockedValues?: boolean;
  /** For a range too wide to hit each value by dragging. */
  hasStepButtons?: boolean;
  onChange(value: number): void;
  onRelease?(value: number): void;
}): ReactElement {
  const {colors} = useTheme();

  function stepValue(step: number): void {
    onChange(clampNumber(value + step, range.min, range.max));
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
        {hasStepButtons && (
          <IconButton
            icon={Minus}
            color="brand"
            label={`${label}: decrease`}
            onPress={() => stepValue(-1)}
          />
        )}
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
          onValueChange={onChange}
          onSlidingComplete={onRelease}
        />
        {hasStepButtons && (
          <IconButton
            icon={Plus}
            color="brand"
            label={`${label}: increase`}
            onPress={() => stepValue(1)}
          />
        )}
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
  margin-top: -16px;
`;

const StyledSlider = styled(Slider)`
  flex: 1;
  height: ${MIN_TOUCH_TARGET}px;
`;
