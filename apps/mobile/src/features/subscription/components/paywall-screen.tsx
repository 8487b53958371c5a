import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ProductId } from '@/core/ports/billing';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { CONTENT_COLUMN_CLASS } from '@/shared/ui/screen';
import { StatusView } from '@/shared/ui/status-view';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

import { usePlans } from '../hooks/use-plans';
import { PaywallFooter } from './paywall-footer';
import { PaywallHeader, PaywallHero } from './paywall-hero';
import { PlanList, PlanListSkeleton } from './plan-list';

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, plans, reloadPlans } = usePlans();
  const [selectedId, setSelectedId] = useState<ProductId>('weekly');
  const selectedPlan = plans.find((plan) => plan.id === selectedId) ?? plans[0];
  // On a short screen the hero would push the plans out of view.
  const isShortScreen = useIsShortScreen();

  return (
    <View className="flex-1 bg-background">
      <PaywallHeader />
      <ScrollView bounces={false} contentContainerClassName="grow">
        {!isShortScreen && <PaywallHero />}
        <View
          className={mergeClasses(
            CONTENT_COLUMN_CLASS,
            'grow pb-2',
            isShortScreen ? 'pt-3' : 'pt-5',
          )}
        >
          {status === 'loading' && <PlanListSkeleton />}
          {status === 'unreachable' && (
            <StatusView
              icon="cloud-offline-outline"
              tone="warning"
              title={t('paywall.unreachable.title')}
              message={t('paywall.unreachable.message')}
            />
          )}
          {selectedPlan && (
            <PlanList plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />
          )}
        </View>
      </ScrollView>
      <PaywallFooter plan={selectedPlan} onRetry={status === 'unreachable' ? reloadPlans : null} />
    </View>
  );
}
