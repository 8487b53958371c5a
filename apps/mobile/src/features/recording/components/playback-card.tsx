import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlayback } from '@/shared/infra/audio/use-playback';
import { Card } from '@/shared/ui/card';
import { IconButton } from '@/shared/ui/icon-button';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';

import { formatDuration, type Recording } from '../recording.model';

export function PlaybackCard({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { fileUri, durationMs, waveform } = recording;
  const { isPlaying, positionMs, togglePlayback } = usePlayback(fileUri);
  const playedBarCount = (positionMs / durationMs) * waveform.length;

  return (
    <Card className="flex-row items-center gap-3.5 py-5">
      <IconButton
        label={t(isPlaying ? 'record.review.pause' : 'record.review.play')}
        icon={isPlaying ? 'pause' : 'play'}
        className="size-13 bg-accent"
        iconClassName={mergeClasses('text-accent-foreground', !isPlaying && 'pl-0.5')}
        onPress={togglePlayback}
      />
      <View aria-hidden className="h-13.5 flex-1 flex-row items-center justify-between gap-0.5">
        {waveform.map((level, index) => (
          <View
            key={index}
            className={mergeClasses(
              'min-h-1.5 max-w-1 flex-1 rounded-full',
              index < playedBarCount ? 'bg-accent' : 'bg-track',
            )}
            style={{ height: `${level * 100}%` }}
          />
        ))}
      </View>
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="font-semibold text-sm tabular-nums"
      >
        {formatDuration(positionMs > 0 ? positionMs : durationMs)}
      </Text>
    </Card>
  );
}
