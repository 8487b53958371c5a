import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { formatDate } from '@/shared/text/format-date';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { Heading, Text } from '@/shared/ui/text';
import { TextButton } from '@/shared/ui/text-button';
import { useToast } from '@/shared/ui/use-toast';

import { getSubscriptionStatus } from '../entitlement.model';
import { selectEntitlement } from '../subscription.slice';
import { openSubscriptionPage } from '../subscription.thunks';
import { Badge } from './badge';

function openPaywall(): void {
  router.navigate('/paywall');
}

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const entitlement = useAppSelector(selectEntitlement);
  const [nowMs] = useState(Date.now);

  const status = getSubscriptionStatus(entitlement, nowMs);
  const hasAccess = status === 'trial' || status === 'active';
  const date = entitlement?.expiresAt ? formatDate(entitlement.expiresAt, 'day') : '';
  const title = entitlement?.productId
    ? t('subscription.planName', { name: t(`paywall.plans.${entitlement.productId}.name`) })
    : t('subscription.noPlan');

  function handleManage(): void {
    dispatch(openSubscriptionPage()).catch(() => showToast(t('subscription.manageFailed')));
  }

  return (
    <Card className="gap-2.5 bg-hero">
      <View className="pb-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading className="text-hero-foreground">{title}</Heading>
          {status !== 'none' && (
            <Badge
              label={t(`subscription.badges.${status}`)}
              className={mergeClasses('px-3.5 py-1.25', status === 'expired' && 'bg-hero-warning')}
            />
          )}
        </View>
        <Text className="text-sm text-hero-muted">
          {t(`subscription.details.${status}`, { date })}
        </Text>
      </View>
      {!hasAccess && (
        <Button variant="heroAccent" label={t('subscription.seePlans')} onPress={openPaywall} />
      )}
      <Button variant="hero" label={t('subscription.manage')} onPress={handleManage} />
      {hasAccess && (
        <TextButton
          label={t('subscription.changePlan')}
          className="-mt-1.5 -mb-3"
          textClassName="text-center text-hero-muted"
          onPress={openPaywall}
        />
      )}
    </Card>
  );
}
