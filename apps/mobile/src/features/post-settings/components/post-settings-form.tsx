import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostSettings } from '@/shared/api/schema.generated';
import { ChipPicker, SegmentedPicker } from '@/shared/ui/option-pickers';
import { RowGroup } from '@/shared/ui/row-group';
import { SwitchRow } from '@/shared/ui/switch-row';

import {
  EMOJI_LEVELS,
  LENGTH_TARGETS,
  LENGTHS,
  PLATFORMS,
  STYLES,
  TONES,
} from '../post-settings.model';
import { HashtagRow } from './hashtag-row';
import { LanguageRow } from './language-row';
import { PlatformIcon } from './platform-icon';

interface PostSettingsFormProps {
  settings: PostSettings;
  onChange: (changes: Partial<PostSettings>) => void;
}

export function PostSettingsForm({ settings, onChange }: PostSettingsFormProps): ReactNode {
  const { t } = useTranslation();
  const target = LENGTH_TARGETS[settings.platform][settings.length];

  return (
    <View className="gap-4">
      <SegmentedPicker
        label={t('postSettings.platform')}
        options={PLATFORMS}
        value={settings.platform}
        getLabel={(platform) => t(`common.platforms.${platform}`)}
        renderIcon={(platform) => <PlatformIcon platform={platform} size={17} />}
        onChange={(platform) => onChange({ platform })}
      />
      <ChipPicker
        label={t('postSettings.tone')}
        options={TONES}
        value={settings.tone}
        getLabel={(tone) => t(`postSettings.tones.${tone}`)}
        onChange={(tone) => onChange({ tone })}
      />
      <ChipPicker
        label={t('postSettings.style')}
        options={STYLES}
        value={settings.style}
        getLabel={(style) => t(`postSettings.styles.${style}`)}
        onChange={(style) => onChange({ style })}
      />
      <SegmentedPicker
        label={t('postSettings.length', { target })}
        options={LENGTHS}
        value={settings.length}
        getLabel={(length) => t(`postSettings.lengths.${length}`)}
        onChange={(length) => onChange({ length })}
      />
      <SegmentedPicker
        label={t('postSettings.emoji')}
        options={EMOJI_LEVELS}
        value={settings.emoji}
        getLabel={(emoji) => t(`postSettings.emojiLevels.${emoji}`)}
        onChange={(emoji) => onChange({ emoji })}
      />
      <RowGroup>
        <HashtagRow
          count={settings.hashtagCount}
          onChange={(hashtagCount) => onChange({ hashtagCount })}
        />
        <SwitchRow
          label={t('postSettings.callToAction')}
          isOn={settings.callToAction}
          onChange={(callToAction) => onChange({ callToAction })}
        />
        <LanguageRow
          label={t('postSettings.language')}
          autoLabel={t('postSettings.matchSpeech')}
          tag={settings.language}
          onChange={(language) => onChange({ language })}
        />
      </RowGroup>
    </View>
  );
}
