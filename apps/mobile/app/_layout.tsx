import type { ReactNode } from 'react';

import { RootStack } from '@/bootstrap/root-stack';
import { useStorageSync } from '@/features/storage/hooks/use-storage-sync';
import { useEntitlementSync } from '@/features/subscription/hooks/use-entitlement-sync';

export { UnexpectedErrorScreen as ErrorBoundary } from '@/shared/ui/unexpected-error-screen';

// Puts Record under any screen that a link opens.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  useEntitlementSync();
  useStorageSync();
  return <RootStack />;
}
