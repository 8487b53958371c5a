import type { ReactNode } from 'react';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { OnboardingScreen } from '@/features/onboarding/components/onboarding-screen';
import { RecordScreen } from '@/features/recording/components/record-screen';
import { selectIsOnboardingDone } from '@/features/settings/preferences.slice';

export default function HomeRoute(): ReactNode {
  const isOnboardingDone = useAppSelector(selectIsOnboardingDone);
  return isOnboardingDone ? <RecordScreen /> : <OnboardingScreen />;
}
