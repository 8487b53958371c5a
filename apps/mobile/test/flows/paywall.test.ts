import { screen } from '@testing-library/react-native';

import type { Billing } from '@/core/ports/billing';

import { createFakeBilling } from '../../dev/fake-billing';
import { runUntilIdle } from '../event-loop';
import { delayResult } from '../fakes/delay-result';
import { isMicrophoneOn } from '../fakes/expo-audio';
import { buildEntitlement } from '../fixtures/build-entitlement';
import { renderApp } from '../render-app';
import { storeSlice } from '../stored-data';
import { getControl, pressControl, pressTwice } from '../user-actions';

async function openPaywall(billing: Billing = createFakeBilling('new')) {
  await renderApp({ billing });
  await pressControl('Tap to record');
}

describe('plans', () => {
  it("shows three cards with the store's prices, and the trial on the weekly one only", async () => {
    // When
    await openPaywall();

    // Then
    expect(getControl(/Weekly/, 'radio')).toHaveTextContent(/\$4\.99/);
    expect(getControl(/Monthly/, 'radio')).toHaveTextContent(/\$12\.99/);
    expect(getControl(/Yearly/, 'radio')).toHaveTextContent(/\$79\.99/);
    expect(screen.getAllByText('3-day free trial')).toHaveLength(1);
  });

  it.each([
    [/Weekly/, 'Free for 3 days, then $4.99 per week.'],
    [/Yearly/, '$79.99 per year.'],
  ])('states the terms of the selected plan %s', async (name, terms) => {
    // Given
    await openPaywall();

    // When
    await pressControl(name, 'radio');

    // Then
    expect(screen.getByText(terms)).toBeOnTheScreen();
  });

  it('disables Subscribe while they load', async () => {
    // Given
    const billing = createFakeBilling('new');

    // When
    await openPaywall({ ...billing, getPlans: delayResult(() => billing.getPlans(), 5000) });

    // Then
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(getControl('Subscribe')).toBeDisabled();
  });

  it('loads them on Retry after the store was unreachable', async () => {
    // Given
    const billing = createFakeBilling('unreachable');
    await openPaywall(billing);
    expect(screen.getByText("We can't reach the store")).toBeOnTheScreen();
    billing.setReachable(true);

    // When
    await pressControl('Retry');

    // Then
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('Subscribe', () => {
  it('starts a yearly plan at once, with no trial', async () => {
    // Given
    await openPaywall();
    await pressControl(/Yearly/, 'radio');

    // When
    await pressControl('Subscribe');
    await pressControl('Settings');

    // Then
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('makes one purchase for two quick taps', async () => {
    // Given
    const billing = createFakeBilling('new');
    const purchase = jest.fn(delayResult(() => billing.purchase('weekly'), 1000));
    await openPaywall({ ...billing, purchase });

    // When
    await pressTwice('Subscribe');

    // Then
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['refused', /couldn't complete the purchase/],
    ['pending', /waiting for approval/],
  ] as const)('explains a %s purchase', async (scenario, message) => {
    // Given
    await openPaywall(createFakeBilling(scenario));

    // When
    await pressControl('Subscribe');

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it("stays open with no message when the user cancels the store's sheet", async () => {
    // Given
    await openPaywall({ ...createFakeBilling(), purchase: async () => ({ status: 'cancelled' }) });

    // When
    await pressControl('Subscribe');

    // Then
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getControl('Subscribe')).toBeEnabled();
  });

  it('unlocks recording when a pending purchase is approved', async () => {
    // Given
    const billing = createFakeBilling('pending');
    await openPaywall(billing);
    await pressControl('Subscribe');

    // When
    await runUntilIdle(() => billing.approvePendingPurchase());
    await pressControl('Tap to record');

    // Then
    expect(isMicrophoneOn()).toBe(true);
  });

  it('offers a lapsed plan that a stale cache still lists as active', async () => {
    // Given
    const entitlement = buildEntitlement({ expiresAt: '2027-03-01T00:00:00.000Z' });
    storeSlice('subscription', { entitlement });
    const billing = createFakeBilling('expired');
    billing.setReachable(false);
    await openPaywall(billing);
    billing.setReachable(true);

    // When
    await pressControl('Retry');

    // Then
    expect(getControl('Subscribe')).toBeEnabled();
  });
});

describe('Restore', () => {
  it.each([
    ['subscribed', 'Your plan is restored'],
    ['new', 'We found no active plan on this store account.'],
    ['unreachable', "We couldn't reach the store to restore your plan. Please try again."],
  ] as const)('has its own message when the store account is %s', async (scenario, message) => {
    // Given
    const account = createFakeBilling(scenario);
    await openPaywall({ ...createFakeBilling('new'), restore: () => account.restore() });

    // When
    await pressControl('Restore');

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('navigation', () => {
  it.each([
    ['Close', /Tap to record/],
    ['Terms', /renew/i],
    ['Privacy', /OpenAI/],
  ])('leaves the Paywall on %s', async (buttonName, expectedText) => {
    // Given
    await openPaywall();

    // When
    await pressControl(buttonName);

    // Then
    expect(screen.queryByText('Subscribe')).not.toBeOnTheScreen();
    expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
  });
});

describe('the subscription card in Settings', () => {
  it.each([
    ['new', 'No plan'],
    ['subscribed', 'Active'],
    ['expired', 'Expired'],
  ] as const)('shows the status of a %s account as "%s"', async (scenario, status) => {
    // When
    await renderApp({ billing: createFakeBilling(scenario), location: '/settings' });

    // Then
    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    // Given
    const openManage = jest.fn(async () => {});
    await renderApp({ billing: { ...createFakeBilling(), openManage }, location: '/settings' });

    // When
    await pressControl('Manage subscription');

    // Then
    expect(openManage).toHaveBeenCalledTimes(1);
  });

  it("reports a failure to open the store's subscription page", async () => {
    // Given
    await renderApp({ billing: createFakeBilling('unreachable'), location: '/settings' });

    // When
    await pressControl('Manage subscription');

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't open the store/);
  });
});
