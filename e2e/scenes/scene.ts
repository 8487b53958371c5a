import type { AppDriver } from '../support/app-driver';

/** By name, the steps that bring the app to one screen in one state. */
export type Scenes = Record<string, (app: AppDriver) => Promise<void>>;
