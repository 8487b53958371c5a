import '../../global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppDependencies } from '@/core/app-dependencies';

import { AppRoot } from './app-root';

export function registerApp(dependencies: AppDependencies): void {
  const routes = require.context('../../app');
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot dependencies={dependencies} context={routes} />);
}
