import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle, Text } from './text';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
      {hint !== undefined && <Text className="text-xs text-muted">{hint}</Text>}
    </View>
  );
}
