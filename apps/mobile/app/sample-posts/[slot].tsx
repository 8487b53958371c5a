import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SamplePostScreen } from '@/features/writing-profile/components/sample-post-screen';

export default function SamplePostRoute(): ReactNode {
  const { slot } = useLocalSearchParams<{ slot: string }>();
  return <SamplePostScreen index={Number(slot)} />;
}
