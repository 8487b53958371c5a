import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { checkAccess } from '@/features/subscription/subscription.thunks';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { useFocusCheck } from '@/shared/hooks/use-focus-check';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { isOffline } from '@/shared/infra/network-status';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { Screen } from '@/shared/ui/screen';
import { TapGuard } from '@/shared/ui/tap-guard';

import type { Recording } from '../recording.model';
import { submissionStarted } from '../recording.slice';
import { discardRecording } from '../recording.thunks';
import { ConsentCaption } from './consent-caption';
import { PlatformChip } from './platform-chip';
import { PlaybackCard } from './playback-card';
import { RecordHeader } from './record-header';
import { RecordHeading } from './record-heading';
import { TranscriptCard } from './transcript-card';

/** Offers the audio, or its transcript when only the writing remains. */
export function PendingRecordingView({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useFocusCheck();
  const [wasOffline, setWasOffline] = useState(false);
  const mode = recording.state === 'transcribed' ? 'transcript' : 'review';
  useAnnouncement(t(`record.${mode}.title`));

  const [submitRecording, isSubmitting] = useSingleFlight(async () => {
    const isDeviceOffline = await isOffline();
    setWasOffline(isDeviceOffline);
    if (isDeviceOffline) {
      return;
    }
    const hasAccess = await dispatch(checkAccess());
    if (!isFocused()) {
      return;
    }
    if (hasAccess) {
      dispatch(submissionStarted());
    }
    router.navigate(hasAccess ? '/processing' : '/paywall');
  });

  const footer = (
    <TapGuard>
      {wasOffline ? (
        <Notice icon="cloud-offline-outline" message={t(`record.${mode}.offline`)} />
      ) : (
        <ConsentCaption message={t(`record.${mode}.consent`)} />
      )}
      <Button
        label={t(`record.${mode}.submit`)}
        isLoading={isSubmitting}
        onPress={submitRecording}
      />
      <Button
        variant="neutral"
        label={t('common.discard')}
        onPress={() => dispatch(discardRecording())}
      />
    </TapGuard>
  );

  return (
    <Screen
      header={<RecordHeader hasHistoryButton />}
      footer={footer}
      contentClassName="justify-center gap-5 pt-5"
    >
      <RecordHeading title={t(`record.${mode}.title`)} subtitle={t(`record.${mode}.subtitle`)} />
      {recording.state !== 'transcribed' && <PlaybackCard recording={recording} />}
      <PlatformChip />
      {recording.state === 'transcribed' && <TranscriptCard transcript={recording.transcript} />}
    </Screen>
  );
}
