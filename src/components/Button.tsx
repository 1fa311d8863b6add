import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import type {ColorName} from '@/constant/color';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'brand', foreground: 'onBrand'},
  secondary: {background: 'surface', foreground: 'text'},
  elevated: {background: 'surfaceElevated', foreground: 'brand'},
  destructive: {background: 'surface', foreground: 'error'},
  text: {background: 'background', foreground: 'textSecondary'},
} as const;

const DISABLED_COLORS = {
  background: 'surface',
  foreground: 'textDisabled',
} as const;

const SIZES = {
  small: {height: 48, radius: 14, iconSize: 18, textVariant: 'smallTitle'},
  medium: {height: 56, radius: 18, iconSize: 18, textVariant: 'title'},
  large: {height: 64, radius: 20, iconSize: 22, textVariant: 'largeTitle'},
} as const;

type ButtonSize = keyof typeof SIZES;

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: ButtonSize;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={style}
      $background={background}
      $size={size}>
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && (
        <Icon icon={icon} color={foreground} size={SIZES[size].iconSize} />
      )}
      <Label variant={SIZES[size].textVariant} color={foreground}>
        {label}
      </Label>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $background: ColorName;
  $size: ButtonSize;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({$size}) => SIZES[$size].height}px;
  padding: 8px 12px;
  border-radius: ${({$size}) => SIZES[$size].radius}px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Label = styled(AppText)`
  text-align: center;
`;
