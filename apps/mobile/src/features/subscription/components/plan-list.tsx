import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { type Plan, PRODUCT_IDS, type ProductId } from '@/core/ports/billing';
import { ChoiceGroup } from '@/shared/ui/choice-group';
import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { PulseView } from '@/shared/ui/pulse-view';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';

import { selectActiveProductId } from '../subscription.slice';
import { Badge } from './badge';

function PlanCard({ plan, isSelected }: { plan: Plan; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = useAppSelector(selectActiveProductId) === plan.id;
  const isTextLarge = useWindowDimensions().fontScale > LIMITED_FONT_SCALE;

  return (
    <View
      className={mergeClasses(
        'min-h-18 flex-1 flex-row items-center gap-2.5 rounded-card border-2 px-3.5 py-2.5',
        isSelected ? 'border-accent bg-accent-soft' : 'border-surface bg-surface',
      )}
    >
      <View
        className={mergeClasses(
          'size-6 items-center justify-center rounded-full',
          isSelected ? 'bg-accent' : 'border-2 border-muted',
        )}
      >
        {isSelected && <Icon name="checkmark" size={16} className="text-accent-foreground" />}
      </View>
      <View
        className={mergeClasses(
          'flex-1',
          !isTextLarge && 'flex-row items-center justify-between gap-2',
        )}
      >
        <View className="shrink flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text className="font-bold text-lg">{t(`paywall.plans.${plan.id}.name`)}</Text>
          {plan.trialEligible && <Badge label={t('paywall.trialBadge')} />}
          {isCurrent && <Badge label={t('paywall.currentBadge')} />}
        </View>
        <View className={mergeClasses(!isTextLarge && 'max-w-[62%] items-end')}>
          <Text className="font-bold text-lg">{plan.localizedPrice}</Text>
          <Text className="text-xs text-muted">{t(`paywall.plans.${plan.id}.period`)}</Text>
        </View>
      </View>
    </View>
  );
}

interface PlanListProps {
  plans: Plan[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function PlanList({ plans, selectedId, onSelect }: PlanListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChoiceGroup
      label={t('paywall.plansLabel')}
      options={plans.map((plan) => plan.id)}
      value={selectedId}
      className="gap-2.5"
      optionClassName="active:opacity-70"
      renderOption={(productId, isSelected) => {
        const plan = plans.find(({ id }) => id === productId);
        return plan && <PlanCard plan={plan} isSelected={isSelected} />;
      }}
      onChange={onSelect}
    />
  );
}

export function PlanListSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('paywall.loading')} className="gap-2.5">
      {PRODUCT_IDS.map((productId, index) => (
        <PulseView key={productId} index={index} className="h-18 rounded-card bg-default" />
      ))}
    </View>
  );
}
