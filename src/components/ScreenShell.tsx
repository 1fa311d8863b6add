import type {ReactElement, ReactNode} from 'react';
import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {Keyboard, StatusBar} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';

import {GUTTER, MAX_CONTENT_WIDTH} from '@/constant/layout';

import AppBar from './AppBar';

export default function ScreenShell({
  title,
  footer,
  hasGutter = true,
  scrollsToEndOnKeyboard = false,
  children,
}: {
  /** Adds an app bar with a back button. */
  title?: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  hasGutter?: boolean;
  /** For content that ends in a field and its button. */
  scrollsToEndOnKeyboard?: boolean;
  children: ReactNode;
}): ReactElement {
  const {colorScheme} = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealContentEnd(): void {
    if (scrollsToEndOnKeyboard && Keyboard.isVisible()) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <SafeArea>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {/* Under edge-to-edge, Android does not resize the window for the keyboard. */}
      <KeyboardArea behavior="padding">
        {title !== undefined && <AppBar title={title} />}
        <ScrollArea
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealContentEnd}
          onContentSizeChange={revealContentEnd}>
          <Content $gutter={hasGutter ? GUTTER : 0}>{children}</Content>
        </ScrollArea>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardArea>
    </SafeArea>
  );
}

const SafeArea = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;

const ScrollArea = styled.ScrollView.attrs({
  contentContainerStyle: {flexGrow: 1},
})`
  flex: 1;
`;

const Column = styled.View`
  align-self: center;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
`;

const Content = styled(Column)<{$gutter: number}>`
  flex-grow: 1;
  padding: 0 ${({$gutter}) => $gutter}px 12px;
`;

const Footer = styled(Column)`
  gap: 12px;
  padding: 8px ${GUTTER}px 12px;
`;
