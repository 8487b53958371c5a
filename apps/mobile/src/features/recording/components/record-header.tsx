import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/shared/ui/icon-button';
import { Logo } from '@/shared/ui/logo';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { CONTENT_COLUMN_CLASS } from '@/shared/ui/screen';
import { Heading, LIMITED_FONT_SCALE } from '@/shared/ui/text';

export function RecordHeader({ hasHistoryButton }: { hasHistoryButton: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      className={mergeClasses(CONTENT_COLUMN_CLASS, 'flex-row items-center gap-2 pt-safe-offset-2')}
    >
      <Logo size={32} />
      <Heading maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="flex-1 text-xl">
        {t('common.appName')}
      </Heading>
      {hasHistoryButton && (
        <IconButton
          label={t('history.title')}
          icon="time-outline"
          onPress={() => router.navigate('/history')}
        />
      )}
      <IconButton
        label={t('settings.title')}
        icon="settings-outline"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}
