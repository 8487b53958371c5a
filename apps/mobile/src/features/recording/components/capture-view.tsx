import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { PlatformIcon } from '@/features/post-settings/components/platform-icon';
import { selectDefaultSettings } from '@/features/settings/preferences.slice';
import { useAndroidBack } from '@/shared/hooks/use-android-back';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import type { Capture } from '@/shared/infra/audio/capture';
import { useScreenAwake } from '@/shared/infra/use-screen-awake';
import { FadeInView } from '@/shared/ui/fade-in-view';
import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { PulseView } from '@/shared/ui/pulse-view';
import { CONTENT_COLUMN_CLASS, Screen } from '@/shared/ui/screen';
import { TapGuard } from '@/shared/ui/tap-guard';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';

import { useIsPaused } from '../hooks/use-capture-progress';
import { CaptureTimer, CaptureTimerRing } from './capture-timer';
import { LevelMeter } from './level-meter';
import { RoundControl, SideControl } from './round-control';

function StatusPill({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="my-1 min-h-9 flex-row items-center gap-1.5 rounded-full bg-hero-surface px-3.5">
      {children}
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="font-semibold text-sm text-hero-foreground"
      >
        {label}
      </Text>
    </View>
  );
}

function CaptureHeader({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const { platform } = useAppSelector(selectDefaultSettings);
  const status = t(isPaused ? 'record.paused' : 'record.recording');
  useAnnouncement(status);

  return (
    <View
      className={mergeClasses(CONTENT_COLUMN_CLASS, 'flex-row justify-between pt-safe-offset-2')}
    >
      <StatusPill label={status}>
        {isPaused ? (
          <Icon name="pause" size={14} className="text-hero-warning" />
        ) : (
          <PulseView className="size-2.5 rounded-full bg-hero-danger" />
        )}
      </StatusPill>
      <StatusPill label={t(`common.platforms.${platform}`)}>
        <PlatformIcon platform={platform} className="text-hero-foreground" />
      </StatusPill>
    </View>
  );
}

export function CaptureView({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const isPaused = useIsPaused(capture);
  useScreenAwake();
  useAndroidBack(() => capture.stop());

  const controls = (
    <View className="flex-row pb-1">
      <View className="flex-1" />
      <RoundControl isOnHero label={t('record.stop')} onPress={() => capture.stop()}>
        <CaptureTimerRing capture={capture} />
        <View className="absolute size-23.5 items-center justify-center rounded-full bg-hero-foreground">
          <View className="size-7.5 rounded-md bg-hero" />
        </View>
      </RoundControl>
      <SideControl
        isOnHero
        label={t(isPaused ? 'record.resume' : 'record.pause')}
        icon={isPaused ? 'mic' : 'pause'}
        onPress={() => capture.togglePause()}
      />
    </View>
  );

  return (
    <FadeInView className="flex-1">
      <StatusBar style="light" />
      <Screen
        className="bg-hero"
        contentClassName="justify-evenly"
        header={<CaptureHeader isPaused={isPaused} />}
        footer={<TapGuard>{controls}</TapGuard>}
      >
        <CaptureTimer capture={capture} />
        <View className="max-h-70 min-h-20 grow">
          <LevelMeter
            capture={capture}
            className="absolute inset-0 gap-2"
            barClassName={mergeClasses(
              'min-h-6 w-6',
              isPaused ? 'bg-hero-surface' : 'bg-hero-accent',
            )}
          />
        </View>
      </Screen>
    </FadeInView>
  );
}
