import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { Capture } from '@/shared/infra/audio/capture';
import { playHaptic } from '@/shared/infra/haptics';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { ProgressRing } from '@/shared/ui/progress-ring';
import { Text } from '@/shared/ui/text';

import { useElapsedMs } from '../hooks/use-capture-progress';
import { FINAL_WARNING_MS, formatDuration, MAX_DURATION_MS } from '../recording.model';

function isNearLimit(elapsedMs: number): boolean {
  return MAX_DURATION_MS - elapsedMs <= FINAL_WARNING_MS;
}

export function CaptureTimer({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs(capture);
  const hasWarning = isNearLimit(elapsedMs);
  const time = formatDuration(MAX_DURATION_MS - elapsedMs);

  useEffect(() => {
    if (hasWarning) {
      playHaptic('warning');
      AccessibilityInfo.announceForAccessibility(t('record.finalAnnouncement'));
    }
  }, [hasWarning, t]);

  return (
    <View accessible role="timer" className="items-center">
      <Text
        allowFontScaling={false}
        className="font-bold text-7xl text-hero-foreground tabular-nums"
      >
        {formatDuration(elapsedMs)}
      </Text>
      <Text
        className={mergeClasses(
          'text-center tabular-nums',
          hasWarning ? 'font-bold text-hero-warning' : 'text-hero-muted',
        )}
      >
        {t(hasWarning ? 'record.finalTimeLeft' : 'record.timeLeft', { time })}
      </Text>
    </View>
  );
}

/** Surrounds the Stop button, and fills toward the time limit. */
export function CaptureTimerRing({ capture }: { capture: Capture }): ReactNode {
  const elapsedMs = useElapsedMs(capture);

  return (
    <ProgressRing
      progress={elapsedMs / MAX_DURATION_MS}
      size={114}
      strokeWidth={5}
      color={isNearLimit(elapsedMs) ? 'hero-warning' : 'hero-accent'}
      trackColor="hero-surface"
    />
  );
}
