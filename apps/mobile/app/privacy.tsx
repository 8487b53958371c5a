import type { ReactNode } from 'react';

import { LegalScreen } from '@/features/settings/components/legal-screen';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen document="privacy" />;
}
