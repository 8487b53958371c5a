import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { TranscriptCard } from '@/features/recording/components/transcript-card';
import { selectPendingTranscript } from '@/features/recording/recording.slice';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { useScreenAwake } from '@/shared/infra/use-screen-awake';
import { goHome } from '@/shared/navigation/go-back';
import { Button } from '@/shared/ui/button';
import { FadeInView } from '@/shared/ui/fade-in-view';
import { Icon } from '@/shared/ui/icon';
import { LevelBars } from '@/shared/ui/level-bars';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { PulseView } from '@/shared/ui/pulse-view';
import { Screen, StatusBarSpacer } from '@/shared/ui/screen';
import { Spinner } from '@/shared/ui/spinner';
import { REDUCED_FONT_SCALE, Text } from '@/shared/ui/text';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

import { cancelProcessing } from '../processing.thunks';

const LINE_CLASSES = ['w-33 bg-hero-foreground', 'w-33 bg-hero-muted', 'w-18 bg-hero-muted/50'];
const STEP_MARKER_CLASSES = {
  waiting: 'border-2 border-track',
  active: 'bg-accent-soft',
  done: 'bg-accent',
};

function ProgressIllustration(): ReactNode {
  const isShortScreen = useIsShortScreen();

  return (
    <View
      aria-hidden
      className={mergeClasses(
        'flex-row items-center justify-center gap-5 rounded-4xl bg-hero',
        isShortScreen ? 'h-38' : 'h-66',
      )}
    >
      <LevelBars
        heights={[43, 100, 64]}
        className="h-28 gap-2.5"
        barClassName="w-5 bg-hero-accent"
      />
      <View className="gap-3">
        {LINE_CLASSES.map((className, index) => (
          <PulseView
            key={className}
            index={index}
            className={mergeClasses('h-5 rounded-full', className)}
          />
        ))}
      </View>
    </View>
  );
}

interface StepRowProps {
  label: string;
  status: keyof typeof STEP_MARKER_CLASSES;
}

function StepRow({ label, status }: StepRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${t(`processing.stepStatus.${status}`)}`}
      className="flex-row items-center gap-3.5 px-2"
    >
      <View
        className={mergeClasses(
          'size-8 items-center justify-center rounded-full',
          STEP_MARKER_CLASSES[status],
        )}
      >
        {status === 'active' && <Spinner />}
        {status === 'done' && (
          <Icon name="checkmark" size={18} className="text-accent-foreground" />
        )}
      </View>
      <Text
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        className={mergeClasses('flex-1 font-bold text-xl', status !== 'active' && 'text-muted')}
      >
        {label}
      </Text>
    </View>
  );
}

/** Keeps the transcript during the transition to Preview, when the recording is already gone. */
function useLastTranscript(): string | null {
  const transcript = useAppSelector(selectPendingTranscript);
  const [lastTranscript, setLastTranscript] = useState(transcript);
  if (transcript !== null && transcript !== lastTranscript) {
    setLastTranscript(transcript);
  }
  return lastTranscript;
}

export function ProgressView(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const transcript = useLastTranscript();
  const isWriting = transcript !== null;
  useScreenAwake();
  useAnnouncement(t(isWriting ? 'processing.writing' : 'processing.transcribing'));

  function handleCancel(): void {
    dispatch(cancelProcessing());
    goHome();
  }

  return (
    <Screen
      header={<StatusBarSpacer />}
      footer={<Button variant="neutral" label={t('common.cancel')} onPress={handleCancel} />}
      contentClassName="gap-6"
    >
      <ProgressIllustration />
      <View className="gap-4">
        <StepRow label={t('processing.transcribing')} status={isWriting ? 'done' : 'active'} />
        <StepRow label={t('processing.writing')} status={isWriting ? 'active' : 'waiting'} />
      </View>
      {isWriting && (
        <FadeInView>
          <TranscriptCard transcript={transcript} />
        </FadeInView>
      )}
    </Screen>
  );
}
