import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { Button } from '@/shared/ui/button';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { Screen, StatusBarSpacer } from '@/shared/ui/screen';
import { StatusView } from '@/shared/ui/status-view';
import { useSheet } from '@/shared/ui/use-sheet';

interface ReadFailureScreenProps {
  onRetry: () => Promise<void>;
  /** Removes the corrupt values; null when none is corrupt. */
  onReset: (() => Promise<void>) | null;
}

export function ReadFailureScreen({ onRetry, onReset }: ReadFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const resetSheet = useSheet();
  const [handleRetry, isRetrying] = useSingleFlight(onRetry);

  const footer = (
    <>
      <Button label={t('common.retry')} isLoading={isRetrying} onPress={handleRetry} />
      {onReset && (
        <Button variant="ghost" label={t('launch.readFailure.reset')} onPress={resetSheet.open} />
      )}
    </>
  );

  return (
    <Screen header={<StatusBarSpacer />} footer={footer}>
      <StatusView
        icon="alert"
        tone="danger"
        title={t('launch.readFailure.title')}
        message={t('launch.readFailure.message')}
      />
      {onReset && (
        <ConfirmationSheet
          controller={resetSheet}
          title={t('launch.readFailure.resetTitle')}
          description={t('launch.readFailure.resetMessage')}
          confirmLabel={t('launch.readFailure.resetConfirm')}
          onConfirm={onReset}
        />
      )}
    </Screen>
  );
}
