import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import {View} from 'react-native';

/** Uses an inline style, because styled-components would cache one style per angle. */
export default function RotatedView({
  degrees,
  style,
  ...viewProps
}: ViewProps & {degrees: number}): ReactElement {
  return (
    <View
      style={[style, {transform: [{rotate: `${degrees}deg`}]}]}
      {...viewProps}
    />
  );
}
