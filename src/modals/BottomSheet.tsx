import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import {ScrollView} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import IconTile from '@/components/IconTile';
import {GUTTER, MAX_CONTENT_WIDTH} from '@/constant/layout';
import {useIsLandscape} from '@/hooks/useIsLandscape';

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
  const isLandscape = useIsLandscape();
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      backdropOpacity={0.55}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={MODAL_STYLE}>
      <Sheet testID="bottom-sheet" $insetBottom={insets.bottom}>
        <ScrollView>
          <Content>
            {!isLandscape && (
              <IconTile icon={icon} color="brand" background="brandContainer" />
            )}
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
          </Content>
        </ScrollView>
        <Content>{buttons}</Content>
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
  padding: 24px 0 ${({$insetBottom}) => $insetBottom + 12}px;
  border-top-width: 1px;
  border-color: ${({theme}) => theme.colors.border};
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({theme}) => theme.colors.background};
`;

const Content = styled.View`
  gap: 12px;
  padding: 0 ${GUTTER}px;
`;
