import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import type {AccessibilityProps} from 'react-native';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {MIN_TOUCH_TARGET} from '@/constant/layout';

export default function OverlayMenuItem({
  icon,
  label,
  trailing,
  ...touchableProps
}: AccessibilityProps & {
  icon: LucideIcon;
  label: string;
  trailing?: ReactNode;
  onPress(): void;
}): ReactElement {
  return (
    <Row aria-label={label} {...touchableProps}>
      <Icon icon={icon} color="textSecondary" size={18} />
      <Label weight="medium" maxFontSizeMultiplier={1.6}>
        {label}
      </Label>
      {trailing}
    </Row>
  );
}

const Row = styled(Touchable)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${MIN_TOUCH_TARGET}px;
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colors.border};
`;

const Label = styled(AppText)`
  flex-grow: 1;
`;
