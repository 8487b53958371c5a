import { createAppStoreBilling } from '../app-store-billing';
import { FakeAppStoreModule } from './fake-app-store-module';

export function setUpAppStoreBilling(storeState?: Partial<FakeAppStoreModule>) {
  const store: FakeAppStoreModule = Object.assign(new FakeAppStoreModule(), storeState);
  return { billing: createAppStoreBilling(store), store };
}
