import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';

import { getFeedOpening } from '../feed-opening';

export function FeedOpeningCard({ postText }: { postText: string }): ReactNode {
  const { t } = useTranslation();
  const { text, isTruncated } = getFeedOpening(postText);

  return (
    <View className="gap-2 pb-4">
      <View className="gap-2.5 rounded-xl bg-background p-3">
        <View aria-hidden className="flex-row items-center gap-2.5">
          <View className="size-9 items-center justify-center rounded-full bg-default">
            <Icon name="person" size={18} className="text-muted" />
          </View>
          <View>
            <Text className="font-bold text-sm">{t('preview.feed.author')}</Text>
            <Text className="text-xs text-muted">{t('preview.feed.time')}</Text>
          </View>
        </View>
        <View>
          <Text className="text-sm">{text}</Text>
          {isTruncated && (
            <Text className="self-end font-semibold text-sm text-muted">
              {t('preview.feed.more')}
            </Text>
          )}
        </View>
      </View>
      <Text className="text-xs text-muted">{t('preview.feed.caption')}</Text>
    </View>
  );
}
