import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { TextButton } from '@/shared/ui/text-button';

export function PrivacyCard(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="pb-1">
      <View className="flex-row items-center gap-3 pb-2">
        <Icon name="lock-closed-outline" />
        <Text role="heading" className="font-semibold">
          {t('settings.privacy')}
        </Text>
      </View>
      <Text className="text-sm text-muted">{t('settings.privacyStatement')}</Text>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextButton
          label={t('settings.readPrivacyPolicy')}
          onPress={() => router.navigate('/privacy')}
        />
        <TextButton label={t('legal.terms.title')} onPress={() => router.navigate('/terms')} />
      </View>
    </Card>
  );
}
