import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/shared/ui/not-found-screen';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <NotFoundScreen title={t('launch.notFound.title')} message={t('launch.notFound.message')} />
  );
}
