import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { PlatformIcon } from '@/features/post-settings/components/platform-icon';
import { getOtherPlatform } from '@/features/post-settings/post-settings.model';
import {
  defaultSettingsChanged,
  selectDefaultSettings,
} from '@/features/settings/preferences.slice';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';

/** Shows the default platform, and switches it on a tap. */
export function PlatformChip(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platform } = useAppSelector(selectDefaultSettings);
  const otherPlatform = getOtherPlatform(platform);
  const name = t(`common.platforms.${platform}`);

  return (
    <Touchable
      aria-label={t('record.switchPlatform', {
        current: name,
        other: t(`common.platforms.${otherPlatform}`),
      })}
      className="flex-row items-center gap-1.5 self-center rounded-full bg-surface px-4"
      onPress={() => dispatch(defaultSettingsChanged({ platform: otherPlatform }))}
    >
      <PlatformIcon platform={platform} />
      <Text className="font-semibold text-sm">{name}</Text>
      <Icon name="swap-horizontal" size={16} className="text-muted" />
    </Touchable>
  );
}
