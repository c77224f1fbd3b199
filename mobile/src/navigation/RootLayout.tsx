import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../components/ToastHost';
import { useLocationAccess } from '../permissions/useLocationAccess';
import { WelcomeScreen } from '../permissions/WelcomeScreen';
import { QueryProvider } from '../runtime/QueryProvider';
import { RuntimeProvider } from '../runtime/RuntimeProvider';
import { useRuntime } from '../runtime/useRuntime';
import { useColors } from '../theme/useColors';

function RootStack(): ReactElement {
  const { toasts } = useRuntime();
  const colors = useColors();
  const locationAccess = useLocationAccess();
  if (locationAccess === 'undetermined') return <WelcomeScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="live-stats" options={{ presentation: 'modal' }} />
      </Stack>
      <ToastHost store={toasts} />
    </>
  );
}

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <RuntimeProvider>
        <QueryProvider>
          <RootStack />
        </QueryProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
