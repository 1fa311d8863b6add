import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useEffect, useState} from 'react';
import {useTheme} from 'styled-components/native';

import {pendingRouteAtom} from '@/atoms/navigation';
import {setupStateAtom} from '@/atoms/permissions';
import {useRuntime} from '@/hooks/useRuntime';
import ContactScreen from '@/screens/ContactScreen';
import HomeScreen from '@/screens/HomeScreen';
import PremiumScreen from '@/screens/PremiumScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import SetupScreen from '@/screens/SetupScreen';

import type {RouteParams} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export default function AppNavigator(): ReactElement {
  const {entitlementService} = useRuntime();
  const {colorScheme} = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const [pendingRoute, setPendingRoute] = useAtom(pendingRouteAtom);
  const isSetupCompleted = useAtomValue(setupStateAtom).isCompleted;

  useEffect(() => {
    if (isReady && isSetupCompleted && pendingRoute !== null) {
      navigationRef.navigate(pendingRoute, undefined, {pop: true});
      setPendingRoute(null);
    }
  }, [isReady, isSetupCompleted, pendingRoute, navigationRef, setPendingRoute]);

  function handleReady(): void {
    setIsReady(true);
    entitlementService.revalidateLicense();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
      onReady={handleReady}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSetupCompleted ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
            <Stack.Screen name="Contact" component={ContactScreen} />
          </>
        ) : (
          <Stack.Screen name="Setup" component={SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
