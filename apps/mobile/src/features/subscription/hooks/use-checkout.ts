import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import type { ProductId } from '@/core/ports/billing';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { goBack } from '@/shared/navigation/go-back';
import { useToast } from '@/shared/ui/use-toast';

import { selectActiveProductId } from '../subscription.slice';
import { purchasePlan, restorePlan } from '../subscription.thunks';

type CheckoutNotice = 'pending' | 'failed' | 'nothingToRestore' | 'restoreFailed';

interface Checkout {
  notice: CheckoutNotice | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: (productId: ProductId) => Promise<void>;
  startRestore: () => Promise<void>;
}

/** Purchases and restores, and closes the Paywall once either has succeeded. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);
  const [hasSucceeded, setHasSucceeded] = useState(false);

  // The plan also changes without a tap, when a pending purchase is approved.
  const activeProductId = useAppSelector(selectActiveProductId);
  const [initialProductId] = useState(activeProductId);
  const hasNewPlan = activeProductId !== null && activeProductId !== initialProductId;
  const shouldClose = useIsFocused() && (hasSucceeded || hasNewPlan);

  useEffect(() => {
    if (shouldClose) {
      goBack();
    }
  }, [shouldClose]);

  function finishCheckout(message: string): void {
    showToast(message);
    setHasSucceeded(true);
  }

  const [startPurchase, isPurchasing] = useSingleFlight(async (productId: ProductId) => {
    setNotice(null);
    const status = await dispatch(purchasePlan(productId));
    if (status === 'success') {
      finishCheckout(t('paywall.purchased'));
    } else if (status !== 'cancelled') {
      setNotice(status);
    }
  });

  const [startRestore, isRestoring] = useSingleFlight(async () => {
    setNotice(null);
    try {
      if (await dispatch(restorePlan())) {
        finishCheckout(t('paywall.restored'));
      } else {
        setNotice('nothingToRestore');
      }
    } catch {
      setNotice('restoreFailed');
    }
  });

  return { notice, isPurchasing, isRestoring, startPurchase, startRestore };
}
