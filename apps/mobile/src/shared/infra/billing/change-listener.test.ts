import { setUpAppStoreBilling } from './test/set-up-app-store-billing';
import { setUpPlayBilling } from './test/set-up-play-billing';

describe.each([
  ['App Store', setUpAppStoreBilling],
  ['Play', setUpPlayBilling],
])('%s change listener', (_storeName, setUpBilling) => {
  it('is called when the store reports a change', () => {
    const { billing, store } = setUpBilling();
    const listener = jest.fn();
    billing.addChangeListener(listener);

    store.emitChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not called after unsubscribing', () => {
    const { billing, store } = setUpBilling();
    const listener = jest.fn();
    const unsubscribe = billing.addChangeListener(listener);
    unsubscribe();

    store.emitChange();

    expect(listener).not.toHaveBeenCalled();
  });
});
