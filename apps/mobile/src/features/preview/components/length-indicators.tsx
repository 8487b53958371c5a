import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlatformIcon } from '@/features/post-settings/components/platform-icon';
import type { PostPlatform } from '@/features/post-settings/post-settings.model';
import type { LengthCheck } from '@/features/posts/character-count';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { ProgressRing } from '@/shared/ui/progress-ring';
import { Text } from '@/shared/ui/text';

interface PlatformCounterProps {
  platform: PostPlatform;
  check: LengthCheck;
}

/** The platform badge, and the count against that platform's limit. */
export function PlatformCounter({ platform, check }: PlatformCounterProps): ReactNode {
  const { t } = useTranslation();
  const { length, limit, isOverLimit } = check;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="flex-row items-center gap-2">
        <PlatformIcon platform={platform} />
        <Text className="font-bold">{t(`common.platforms.${platform}`)}</Text>
      </View>
      <View
        accessible
        role="group"
        aria-label={t('preview.counter', { length, limit })}
        className="flex-row items-center gap-2"
      >
        <Text
          className={mergeClasses(
            'font-semibold text-sm tabular-nums',
            isOverLimit ? 'text-danger' : 'text-muted',
          )}
        >
          {`${length}/${limit}`}
        </Text>
        <ProgressRing
          progress={length / limit}
          size={20}
          strokeWidth={3.5}
          color={isOverLimit ? 'danger' : 'accent'}
          trackColor="separator"
        />
      </View>
    </View>
  );
}

export function LengthWarning({ check }: { check: LengthCheck }): ReactNode {
  const { t } = useTranslation();
  const { length, limit, isOverLimit, excessiveXLength } = check;

  if (isOverLimit) {
    return (
      <Text className="font-bold text-xs text-danger">
        {t('preview.overLimit', { count: length - limit })}
      </Text>
    );
  }
  return (
    excessiveXLength !== null && (
      <Text className="font-bold text-xs text-warning">
        {t('preview.xCount', { length: excessiveXLength, limit })}
      </Text>
    )
  );
}
