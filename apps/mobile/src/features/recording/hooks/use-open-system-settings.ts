import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/shared/ui/use-toast';

export function useOpenSystemSettings(): () => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return async () => {
    try {
      await Linking.openSettings();
    } catch {
      showToast(t('record.microphoneDenied.settingsFailed'));
    }
  };
}
