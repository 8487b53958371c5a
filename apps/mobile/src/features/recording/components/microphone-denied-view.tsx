import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStateChange } from '@/shared/hooks/use-app-state-change';
import { hasMicrophonePermission } from '@/shared/infra/audio/microphone-permission';
import { Button } from '@/shared/ui/button';
import { Screen } from '@/shared/ui/screen';
import { StatusView } from '@/shared/ui/status-view';

import { useOpenSystemSettings } from '../hooks/use-open-system-settings';
import { RecordHeader } from './record-header';

export function MicrophoneDeniedView({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();

  async function closeIfGranted(): Promise<void> {
    if (await hasMicrophonePermission()) {
      onClose();
    }
  }

  useAppStateChange(() => void closeIfGranted());

  const footer = (
    <>
      <Button label={t('record.microphoneDenied.openSettings')} onPress={openSystemSettings} />
      <Button variant="ghost" label={t('record.microphoneDenied.notNow')} onPress={onClose} />
    </>
  );

  return (
    <Screen header={<RecordHeader hasHistoryButton />} footer={footer}>
      <StatusView
        icon="mic-off-outline"
        tone="warning"
        title={t('record.microphoneDenied.title')}
        message={t('record.microphoneDenied.message')}
      />
    </Screen>
  );
}
