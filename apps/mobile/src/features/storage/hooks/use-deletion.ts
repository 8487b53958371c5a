import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import type { AsyncAppThunk } from '@/bootstrap/store.types';
import { useToast } from '@/shared/ui/use-toast';

/** Runs a permanent deletion, and offers Retry when it fails. */
export function useDeletion(createThunk: () => AsyncAppThunk): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, hideToast } = useToast();

  async function runDeletion(): Promise<void> {
    // An Undo that is still on screen would bring deleted data back.
    hideToast();
    try {
      await dispatch(createThunk());
    } catch {
      showToast(t('launch.deleteFailure'), {
        label: t('common.retry'),
        onPress: () => void runDeletion(),
      });
    }
  }

  return runDeletion;
}
