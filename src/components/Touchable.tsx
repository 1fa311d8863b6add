import type {ReactElement} from 'react';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {Pressable} from 'react-native';

const PRESSED_STYLE: ViewStyle = {opacity: 0.6};

/** The base of every control: a `Pressable` with a role and pressed feedback. */
export default function Touchable({
  style,
  ...pressableProps
}: PressableProps & {style?: StyleProp<ViewStyle>}): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
