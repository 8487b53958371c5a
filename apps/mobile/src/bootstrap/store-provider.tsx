import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { AppDependencies } from '@/core/app-dependencies';
import { ReadFailureScreen } from '@/features/storage/components/read-failure-screen';
import { useAppFonts } from '@/shared/ui/use-app-fonts';

import { launchApp } from './launch-app';
import type { OpenStoreResult } from './open-store';

interface StoreProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Keeps the splash screen visible until the fonts and the stored state have loaded. */
export function StoreProvider({ dependencies, children }: StoreProviderProps): ReactNode {
  const [launch, setLaunch] = useState<OpenStoreResult | null>(null);
  const isReady = useAppFonts() && launch !== null;

  useEffect(() => {
    void launchApp(dependencies).then(setLaunch);
  }, [dependencies]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  async function retryLaunch(): Promise<void> {
    setLaunch(await launchApp(dependencies));
  }

  async function resetKeys(keys: string[]): Promise<void> {
    await dependencies.storage.multiRemove(keys).then(retryLaunch, retryLaunch);
  }

  if (!isReady) {
    return null;
  }
  if (launch.status === 'failed') {
    const { corruptKeys } = launch;
    return (
      <ReadFailureScreen
        onRetry={retryLaunch}
        onReset={corruptKeys.length > 0 ? () => resetKeys(corruptKeys) : null}
      />
    );
  }
  return <Provider store={launch.store}>{children}</Provider>;
}
