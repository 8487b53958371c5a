import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { SubscriptionCard } from '@/features/subscription/components/subscription-card';
import { WritingProfileRow } from '@/features/writing-profile/components/writing-profile-row';
import { Logo } from '@/shared/ui/logo';
import { ActionRow, RowGroup } from '@/shared/ui/row-group';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';

import { selectDefaultSettings } from '../preferences.slice';
import { DeleteAllDataRow } from './delete-all-data-row';
import { PrivacyCard } from './privacy-card';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { platform, tone } = useAppSelector(selectDefaultSettings);

  return (
    <Screen>
      <SubscriptionCard />
      <RowGroup>
        <ActionRow
          icon="options-outline"
          label={t('postSettings.title')}
          value={`${t(`common.platforms.${platform}`)} · ${t(`postSettings.tones.${tone}`)}`}
          onPress={() => router.navigate('/post-settings')}
        />
        <WritingProfileRow />
      </RowGroup>
      <PrivacyCard />
      <RowGroup>
        <DeleteAllDataRow />
      </RowGroup>
      <View className="mt-auto flex-row items-center justify-center gap-2 pt-4">
        <Logo size={20} />
        <Text className="text-xs text-muted">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </Screen>
  );
}
