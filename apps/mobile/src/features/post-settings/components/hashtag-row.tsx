import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/shared/ui/icon-button';
import { ControlRow } from '@/shared/ui/row-group';
import { Text } from '@/shared/ui/text';

import { MAX_HASHTAG_COUNT } from '../post-settings.model';

const STEP_BUTTON_CLASS = 'border-4 border-surface bg-default';

interface HashtagRowProps {
  count: number;
  onChange: (count: number) => void;
}

export function HashtagRow({ count, onChange }: HashtagRowProps): ReactNode {
  const { t } = useTranslation();

  function changeCount(nextCount: number): void {
    onChange(nextCount);
    AccessibilityInfo.announceForAccessibility(String(nextCount));
  }

  return (
    <ControlRow label={t('postSettings.hashtags')}>
      <View className="-mr-1 flex-row items-center">
        <IconButton
          label={t('postSettings.fewerHashtags')}
          icon="remove"
          iconSize={18}
          isDisabled={count === 0}
          className={STEP_BUTTON_CLASS}
          onPress={() => changeCount(count - 1)}
        />
        <Text className="min-w-7 text-center font-bold tabular-nums">{count}</Text>
        <IconButton
          label={t('postSettings.moreHashtags')}
          icon="add"
          iconSize={18}
          isDisabled={count === MAX_HASHTAG_COUNT}
          className={STEP_BUTTON_CLASS}
          onPress={() => changeCount(count + 1)}
        />
      </View>
    </ControlRow>
  );
}
