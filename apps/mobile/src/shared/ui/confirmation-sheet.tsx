import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSingleFlight } from '@/shared/hooks/use-single-flight';

import { Button } from './button';
import { Sheet } from './sheet';
import type { SheetController } from './use-sheet';

interface ConfirmationSheetProps {
  controller: SheetController;
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = sheetProps.controller;
  const [handleConfirm] = useSingleFlight(async () => {
    await close();
    await onConfirm();
  });

  return (
    <Sheet {...sheetProps}>
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="neutral" label={t('common.cancel')} onPress={close} />
    </Sheet>
  );
}
