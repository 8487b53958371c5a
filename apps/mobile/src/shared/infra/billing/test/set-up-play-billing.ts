import { createPlayBilling } from '../play-billing';
import { FakePlayModule } from './fake-play-module';

export function setUpPlayBilling(storeState?: Partial<FakePlayModule>) {
  const store: FakePlayModule = Object.assign(new FakePlayModule(), storeState);
  const rows = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      rows.set(key, value);
    },
  };
  const openedUrls: string[] = [];
  const createBilling = () =>
    createPlayBilling({
      nativeModule: store,
      storage,
      openUrl: async (url) => openedUrls.push(url),
    });
  return { billing: createBilling(), createBilling, store, storage, openedUrls };
}
