import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import {ScrollView} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import IconTile from '@/components/IconTile';
import VerticalStack from '@/components/VerticalStack';
import {GUTTER, MAX_CONTENT_WIDTH} from '@/constant/layout';

export interface SheetProps {
  isVisible: boolean;
  onClose(): void;
}

const MODAL_STYLE: ViewStyle = {justifyContent: 'flex-end', margin: 0};

export default function BottomSheet({
  isVisible,
  onClose,
  icon,
  title,
  buttons,
  children,
}: SheetProps & {
  icon: LucideIcon;
  title: string;
  buttons: ReactNode;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={MODAL_STYLE}>
      <Sheet testID="bottom-sheet" $insetBottom={insets.bottom}>
        <ScrollView>
          <VerticalStack $gap={12}>
            <IconTile icon={icon} color="brand" background="brandContainer" />
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
          </VerticalStack>
        </ScrollView>
        {buttons}
      </Sheet>
    </Modal>
  );
}

const Sheet = styled.View<{$insetBottom: number}>`
  align-self: center;
  gap: 20px;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  max-height: 90%;
  padding: 24px ${GUTTER}px ${({$insetBottom}) => $insetBottom + 12}px;
  border-top-width: 1px;
  border-color: ${({theme}) => theme.colors.border};
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({theme}) => theme.colors.background};
`;
