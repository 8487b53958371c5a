import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOtherPlatform, type PostPlatform } from '@/features/post-settings/post-settings.model';
import { Button } from '@/shared/ui/button';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';

interface ShareButtonsProps {
  /** The post's own platform, which gets the primary button. */
  platform: PostPlatform;
  isDisabled: boolean;
  onShare: (destination: PostPlatform) => void;
}

export function ShareButtons({ platform, isDisabled, onShare }: ShareButtonsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {[platform, getOtherPlatform(platform)].map((destination) => {
          const isPrimary = destination === platform;
          return (
            <Button
              key={destination}
              variant={isPrimary ? 'primary' : 'neutral'}
              icon={isPrimary ? `logo-${destination}` : undefined}
              label={t('sharing.shareTo', { platform: t(`common.platforms.${destination}`) })}
              isDisabled={isDisabled}
              className={isPrimary ? 'max-w-full grow-4 px-3' : 'max-w-full grow px-3'}
              onPress={() => onShare(destination)}
            />
          );
        })}
      </View>
      <Text maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="text-center text-xs text-muted">
        {t('sharing.pasteHint')}
      </Text>
    </View>
  );
}
