import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goHome } from '@/shared/navigation/go-back';

import { Button } from './button';
import { Screen } from './screen';
import { StatusView } from './status-view';

interface NotFoundScreenProps {
  title: string;
  message: string;
}

export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button icon="mic" label={t('common.recordIdea')} onPress={goHome} />}>
      <StatusView icon="help" tone="neutral" title={title} message={message} />
    </Screen>
  );
}
