import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/shared/ui/sheet';
import type { SheetController } from '@/shared/ui/use-sheet';

import type { RevisionControls } from '../hooks/use-revision';
import { InstructionForm } from './instruction-form';

interface RegenerateSheetProps {
  controller: SheetController;
  onRevise: RevisionControls['startRevision'];
}

export function RegenerateSheet({ controller, onRevise }: RegenerateSheetProps): ReactNode {
  const { t } = useTranslation();
  // Held outside the sheet, so that it survives a dismissal, a failure and the Paywall.
  const [instruction, setInstruction] = useState('');

  async function submitInstruction(text: string): Promise<void> {
    await controller.close();
    if (await onRevise({ type: 'rewrite', instruction: text })) {
      setInstruction('');
    }
  }

  async function openPaywall(): Promise<void> {
    await controller.close();
    router.navigate('/paywall');
  }

  return (
    <Sheet
      controller={controller}
      title={t('revision.title')}
      description={t('revision.description')}
    >
      <InstructionForm
        instruction={instruction}
        onChange={setInstruction}
        onSubmit={submitInstruction}
        onNoAccess={openPaywall}
      />
    </Sheet>
  );
}
