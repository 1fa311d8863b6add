import {Provider as StoreProvider, useAtomValue} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import {ThemeProvider} from 'styled-components/native';

import {colorSchemeAtom} from '@/atoms/settings';
import {THEMES} from '@/constant/theme';
import {RuntimeContext} from '@/hooks/useRuntime';
import type {Runtime} from '@/services/createRuntime';

export default function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const {store} = runtime;
  const colorScheme = useAtomValue(colorSchemeAtom, {store});
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={store}>
        <ThemeProvider theme={THEMES[colorScheme]}>{children}</ThemeProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
