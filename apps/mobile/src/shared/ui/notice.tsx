import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { FadeInView } from './fade-in-view';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { mergeClasses } from './merge-classes';
import { REDUCED_FONT_SCALE, Text } from './text';
import { TextButton } from './text-button';
import { type Tone, TONE_CLASSES } from './tone';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A message that stays on screen until its cause is gone. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { background, content } = TONE_CLASSES[tone];
  useAnnouncement(message);

  return (
    <FadeInView
      className={mergeClasses('flex-row items-center gap-2.5 rounded-2xl px-3.5', background)}
    >
      <Icon name={icon} className={content} />
      <Text
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        role="alert"
        className={mergeClasses('flex-1 py-3 font-semibold text-sm', content)}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          {...action}
          className="max-w-[40%]"
          textClassName={mergeClasses('text-center underline', content)}
        />
      )}
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          icon="close"
          iconSize={18}
          className="-mx-2.5 bg-transparent"
          iconClassName={content}
          onPress={onDismiss}
        />
      )}
    </FadeInView>
  );
}
