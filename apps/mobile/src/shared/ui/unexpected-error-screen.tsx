import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Screen, StatusBarSpacer } from './screen';
import { StatusView } from './status-view';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StatusBarSpacer />}
      footer={<Button label={t('common.retry')} onPress={retry} />}
    >
      <StatusView
        icon="alert"
        tone="danger"
        title={t('launch.unexpectedError.title')}
        message={t('launch.unexpectedError.message')}
      />
    </Screen>
  );
}
