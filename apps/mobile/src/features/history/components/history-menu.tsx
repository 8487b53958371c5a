import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { selectPosts, selectUnreadableCount } from '@/features/posts/posts.slice';
import { deleteAllPosts } from '@/features/posts/posts.thunks';
import { useDeletion } from '@/features/storage/hooks/use-deletion';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { HeaderButton } from '@/shared/ui/header-button';
import { ActionRow, RowGroup } from '@/shared/ui/row-group';
import { Sheet } from '@/shared/ui/sheet';
import { useSheet } from '@/shared/ui/use-sheet';
import { useToast } from '@/shared/ui/use-toast';

import { exportPosts } from '../post-export';

export function HistoryMenu(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const postCount = useAppSelector(selectPosts).length;
  const rowCount = postCount + useAppSelector(selectUnreadableCount);
  const menuSheet = useSheet();
  const confirmationSheet = useSheet();
  const runDeletion = useDeletion(deleteAllPosts);

  const [handleExport] = useSingleFlight(async () => {
    await menuSheet.close();
    await dispatch(exportPosts()).catch(() => showToast(t('history.exportFailed')));
  });

  function renderMenuButton(): ReactNode {
    return (
      <HeaderButton label={t('history.menu')} icon="ellipsis-horizontal" onPress={menuSheet.open} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: rowCount > 0 ? renderMenuButton : undefined }} />
      <Sheet
        controller={menuSheet}
        title={t('history.title')}
        description={t('history.postCount', { count: postCount })}
      >
        <RowGroup>
          <ActionRow
            icon="share-outline"
            trailingIcon={null}
            label={t('history.export')}
            isDisabled={postCount === 0}
            onPress={handleExport}
          />
          <ActionRow
            tone="danger"
            icon="trash-outline"
            trailingIcon={null}
            label={t('history.deleteAll')}
            onPress={() => menuSheet.close().then(confirmationSheet.open)}
          />
        </RowGroup>
      </Sheet>
      <ConfirmationSheet
        controller={confirmationSheet}
        title={t('history.deleteAllTitle')}
        description={t('history.deleteAllMessage')}
        confirmLabel={t('history.deleteAll')}
        onConfirm={runDeletion}
      />
    </>
  );
}
