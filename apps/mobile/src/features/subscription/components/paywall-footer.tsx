import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store-hooks';
import type { Plan } from '@/core/ports/billing';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { ScreenFooter } from '@/shared/ui/screen';
import { REDUCED_FONT_SCALE, Text } from '@/shared/ui/text';
import { TextButton } from '@/shared/ui/text-button';

import { useCheckout } from '../hooks/use-checkout';
import { selectActiveProductId } from '../subscription.slice';

const LINK_CLASS = 'text-center font-semibold text-muted';

function RenewalTerms({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const values = { price: plan.localizedPrice, period: t(`paywall.plans.${plan.id}.period`) };

  return (
    <View className="pt-1">
      <Text maxFontSizeMultiplier={REDUCED_FONT_SCALE} className="text-center font-bold text-xs">
        {t(plan.trialEligible ? 'paywall.trialTerms' : 'paywall.paidTerms', values)}
      </Text>
      <Text maxFontSizeMultiplier={REDUCED_FONT_SCALE} className="text-center text-xs text-muted">
        {t('paywall.renewalTerms')}
      </Text>
    </View>
  );
}

interface PaywallFooterProps {
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
  /** Replaces Subscribe when the store is unreachable. */
  onRetry: (() => void) | null;
}

export function PaywallFooter({ plan, onRetry }: PaywallFooterProps): ReactNode {
  const { t } = useTranslation();
  const { notice, isPurchasing, isRestoring, startPurchase, startRestore } = useCheckout();
  const activeProductId = useAppSelector(selectActiveProductId);

  return (
    <ScreenFooter>
      {notice && (
        <Notice
          tone={notice === 'failed' ? 'danger' : 'warning'}
          icon={notice === 'pending' ? 'time-outline' : 'alert-circle-outline'}
          message={t(`paywall.notices.${notice}`)}
        />
      )}
      {plan && <RenewalTerms plan={plan} />}
      {onRetry ? (
        <Button label={t('common.retry')} onPress={onRetry} />
      ) : (
        <Button
          label={t('paywall.subscribe')}
          isDisabled={!plan || plan.id === activeProductId || isRestoring}
          isLoading={isPurchasing}
          onPress={() => plan && startPurchase(plan.id)}
        />
      )}
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-8">
        <TextButton
          label={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
          isDisabled={isPurchasing}
          textClassName={LINK_CLASS}
          onPress={startRestore}
        />
        {(['terms', 'privacy'] as const).map((page) => (
          <TextButton
            key={page}
            label={t(`paywall.${page}`)}
            textClassName={LINK_CLASS}
            onPress={() => router.navigate(`/${page}`)}
          />
        ))}
      </View>
    </ScreenFooter>
  );
}
