import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletion } from '@/features/storage/hooks/use-deletion';
import { deleteAllData } from '@/features/storage/storage.thunks';
import { goHome } from '@/shared/navigation/go-back';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { ActionRow } from '@/shared/ui/row-group';
import { useSheet } from '@/shared/ui/use-sheet';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const runDeletion = useDeletion(deleteAllData);

  return (
    <>
      <ActionRow
        tone="danger"
        icon="trash-outline"
        trailingIcon={null}
        label={t('settings.deleteAllData')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        controller={sheet}
        title={t('settings.deleteAllDataTitle')}
        description={t('settings.deleteAllDataMessage')}
        confirmLabel={t('settings.deleteAllDataConfirm')}
        onConfirm={() => runDeletion().then(goHome)}
      />
    </>
  );
}
