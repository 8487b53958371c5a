import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/ui/merge-classes';
import { Text } from '@/shared/ui/text';

export function Badge({ label, className }: { label: string; className?: string }): ReactNode {
  return (
    <View className={mergeClasses('max-w-full rounded-2xl bg-hero-accent px-2 py-0.75', className)}>
      <Text className="font-bold text-xs text-hero">{label}</Text>
    </View>
  );
}
