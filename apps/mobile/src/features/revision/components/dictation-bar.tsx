import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsentCaption } from '@/features/recording/components/consent-caption';
import { LevelMeter } from '@/features/recording/components/level-meter';
import { useElapsedMs } from '@/features/recording/hooks/use-capture-progress';
import { formatDuration } from '@/features/recording/recording.model';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import type { Capture } from '@/shared/infra/audio/capture';
import { useScreenAwake } from '@/shared/infra/use-screen-awake';
import { IconButton } from '@/shared/ui/icon-button';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';

import type { Dictation } from '../hooks/use-dictation';

const PHASE_LABELS = {
  recording: 'record.starting',
  stopped: 'revision.dictation.stopped',
  transcribing: 'processing.transcribing',
} as const;

function BarText({ children }: { children: string }): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      className="shrink font-semibold text-hero-foreground tabular-nums"
    >
      {children}
    </Text>
  );
}

function CaptureProgress({ capture }: { capture: Capture }): ReactNode {
  return (
    <>
      <LevelMeter
        capture={capture}
        className="h-9 gap-1"
        barClassName="min-h-1.5 w-1.5 bg-hero-accent"
      />
      <BarText>{formatDuration(useElapsedMs(capture))}</BarText>
    </>
  );
}

interface DictationBarProps extends Pick<Dictation, 'capture' | 'finishDictation'> {
  phase: keyof typeof PHASE_LABELS;
}

/** Replaces the instruction field from the start of a dictation until its text arrives. */
export function DictationBar({ phase, capture, finishDictation }: DictationBarProps): ReactNode {
  const { t } = useTranslation();
  const isStarting = phase === 'recording' && !capture;
  const status = t(capture ? 'record.recording' : PHASE_LABELS[phase]);
  useAnnouncement(status);
  useScreenAwake();

  return (
    <View className="gap-1">
      <View className="min-h-13.5 flex-row items-center rounded-2xl bg-hero px-1.5">
        <IconButton
          label={t('revision.dictation.discard')}
          icon="close"
          isDisabled={isStarting}
          className="bg-hero-surface"
          iconClassName="text-hero-foreground"
          onPress={() => finishDictation('discard')}
        />
        <View className="flex-1 flex-row items-center justify-center gap-3">
          {capture ? <CaptureProgress capture={capture} /> : <BarText>{status}</BarText>}
        </View>
        <IconButton
          label={t('revision.dictation.confirm')}
          icon="checkmark"
          isDisabled={isStarting || phase === 'transcribing'}
          className="bg-hero-accent"
          iconClassName="text-hero"
          onPress={() => finishDictation('confirm')}
        />
      </View>
      <ConsentCaption message={t('revision.dictation.consent')} />
    </View>
  );
}
