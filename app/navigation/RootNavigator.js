import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '../../context/SettingsContext';
import { useTheme } from '../../context/ThemeContext';
import { FindingRecovery } from '../findings/FindingRecovery';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { UploadScheduler } from '../research/UploadScheduler';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function RootStack({ initialRouteName }) {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, border, text, red } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: red, card: background, background, border, text },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // From iOS 26, any rightward drag goes back by default, also on a slider or a photo.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && <ReminderScheduler />}
      {isReady && <FindingRecovery />}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const initialRouteName = useSettings().isOnboarded ? 'Tabs' : 'Welcome';
  return (
    <>
      {/* The key discards the history when onboarding ends, or starts again after a deletion. */}
      <RootStack key={initialRouteName} initialRouteName={initialRouteName} />
      <UploadScheduler />
    </>
  );
}
