import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostSettingsForm } from '@/features/post-settings/components/post-settings-form';
import type { PostSettings } from '@/shared/api/schema.generated';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import type { SheetController } from '@/shared/ui/use-sheet';

import type { RevisionControls } from '../hooks/use-revision';

interface SettingsSheetProps {
  controller: SheetController;
  initialSettings: PostSettings;
  onRevise: RevisionControls['startRevision'];
}

/** The post takes the new settings only together with the text that they produce. */
export function SettingsSheet({
  controller,
  initialSettings,
  onRevise,
}: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [settings, setSettings] = useState(initialSettings);

  async function submitSettings(): Promise<void> {
    await controller.close();
    await onRevise({ type: 'rewrite', settings });
  }

  return (
    <Sheet
      isTall
      controller={controller}
      title={t('revision.changeSettings')}
      description={t('revision.settingsDescription')}
      footer={<Button label={t('revision.regenerate')} onPress={submitSettings} />}
    >
      <PostSettingsForm
        settings={settings}
        onChange={(changes) => setSettings({ ...settings, ...changes })}
      />
    </Sheet>
  );
}
