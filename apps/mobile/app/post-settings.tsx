import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { PostSettingsForm } from '@/features/post-settings/components/post-settings-form';
import {
  defaultSettingsChanged,
  selectDefaultSettings,
} from '@/features/settings/preferences.slice';
import { Screen } from '@/shared/ui/screen';

export default function PostSettingsRoute(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectDefaultSettings);

  return (
    <Screen>
      <PostSettingsForm
        settings={settings}
        onChange={(changes) => dispatch(defaultSettingsChanged(changes))}
      />
    </Screen>
  );
}
