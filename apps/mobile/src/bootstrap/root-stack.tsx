import { DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { HeaderBackButton } from '@/shared/ui/header-button';
import { HEADER_FONT_FAMILY } from '@/shared/ui/use-app-fonts';
import { useColorToken } from '@/shared/ui/use-color-token';

function useNavigationTheme(): Theme {
  const background = useColorToken('background');
  const text = useColorToken('foreground');
  const primary = useColorToken('accent');
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background, card: background, text, primary },
  };
}

export function RootStack(): ReactNode {
  const { t } = useTranslation();

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack
        screenOptions={{
          title: '',
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily: HEADER_FONT_FAMILY, fontSize: 17, fontWeight: 'normal' },
          headerLeft: () => <HeaderBackButton />,
        }}
      >
        <Stack.Screen name="index" options={{ headerShown: false }} />
        <Stack.Screen
          name="processing"
          options={{ headerShown: false, animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="history" options={{ title: t('history.title') }} />
        <Stack.Screen name="post-settings" options={{ title: t('postSettings.title') }} />
        <Stack.Screen name="settings" options={{ title: t('settings.title') }} />
        <Stack.Screen name="writing-profile" options={{ title: t('writingProfile.title') }} />
        <Stack.Screen name="privacy" options={{ title: t('legal.privacy.title') }} />
        <Stack.Screen name="terms" options={{ title: t('legal.terms.title') }} />
        <Stack.Screen
          name="paywall"
          options={{
            headerShown: false,
            animation: 'slide_from_bottom',
            animationDuration: 300,
            gestureEnabled: false,
          }}
        />
      </Stack>
    </ThemeProvider>
  );
}
