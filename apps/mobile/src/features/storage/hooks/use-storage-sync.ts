import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { useAppStateChange } from '@/shared/hooks/use-app-state-change';
import { useToast } from '@/shared/ui/use-toast';

import { selectHasUnsavedChanges } from '../storage.slice';
import { saveChanges } from '../storage.thunks';

/** Saves when the app enters or leaves the background, and reports a failed write. */
export function useStorageSync(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);

  function reportFailure(): void {
    showToast(t('launch.writeFailure'), {
      label: t('common.retry'),
      onPress: () => void retrySave(),
    });
  }

  async function retrySave(): Promise<void> {
    if (!(await dispatch(saveChanges()))) {
      reportFailure();
    }
  }

  // redux-persist writes on a timer, which Android stops in the background.
  useAppStateChange(() => void dispatch(saveChanges()));

  const handleFailure = useEffectEvent(reportFailure);
  useEffect(() => {
    if (hasUnsavedChanges) {
      handleFailure();
    }
  }, [hasUnsavedChanges]);
}
