import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from '@/core/app-dependencies';
import { i18n } from '@/shared/i18n/i18n';

import { StoreProvider } from './store-provider';

const HEROUI_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  toast: { maxToasts: 1, insets: { left: 16, right: 16 } },
};

interface AppRootProps extends ComponentProps<typeof ExpoRoot> {
  dependencies: AppDependencies;
}

export function AppRoot({ dependencies, ...routerProps }: AppRootProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <HeroUINativeProvider config={HEROUI_CONFIG}>
              <StatusBar style="auto" />
              <StoreProvider dependencies={dependencies}>
                <ExpoRoot {...routerProps} />
              </StoreProvider>
            </HeroUINativeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
