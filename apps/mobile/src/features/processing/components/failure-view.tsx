import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { selectPendingTranscript } from '@/features/recording/recording.slice';
import { discardRecording } from '@/features/recording/recording.thunks';
import type { FailureReason } from '@/shared/api/api-client';
import { goHome } from '@/shared/navigation/go-back';
import { Button } from '@/shared/ui/button';
import type { IconName } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { CONTENT_COLUMN_CLASS, Screen } from '@/shared/ui/screen';
import { StatusView } from '@/shared/ui/status-view';
import { TapGuard } from '@/shared/ui/tap-guard';

const FAILURE_ICONS: Record<FailureReason, IconName> = {
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  'rate-limited': 'hourglass-outline',
  error: 'alert',
};

interface FailureViewProps {
  reason: FailureReason;
  onRetry: () => void;
}

export function FailureView({ reason, onRetry }: FailureViewProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasTranscript = useAppSelector(selectPendingTranscript) !== null;

  function handleDiscard(): void {
    void dispatch(discardRecording());
    goHome();
  }

  const header = (
    <View className={mergeClasses(CONTENT_COLUMN_CLASS, 'pt-safe-offset-2')}>
      <IconButton label={t('common.back')} icon="chevron-back" onPress={goHome} />
    </View>
  );
  const footer = (
    <TapGuard>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button variant="neutral" label={t('common.discard')} onPress={handleDiscard} />
    </TapGuard>
  );

  return (
    <Screen header={header} footer={footer}>
      <StatusView
        icon={FAILURE_ICONS[reason]}
        tone={reason === 'error' ? 'danger' : 'warning'}
        title={t(`processing.failureTitles.${reason}`)}
        message={t(hasTranscript ? 'processing.transcriptKept' : 'processing.recordingKept')}
      />
    </Screen>
  );
}
