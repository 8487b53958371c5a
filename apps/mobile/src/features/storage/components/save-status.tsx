import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { Text } from '@/shared/ui/text';

import { selectHasUnsavedChanges } from '../storage.slice';

export function SaveStatus({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);

  if (hasUnsavedChanges) {
    return (
      <Text className="ml-auto font-bold text-xs text-danger">
        {t('preview.saveStatus.failed')}
      </Text>
    );
  }
  return (
    <Text className="ml-auto font-medium text-xs text-muted">
      {t(isDirty ? 'preview.saveStatus.saving' : 'preview.saveStatus.saved')}
    </Text>
  );
}
