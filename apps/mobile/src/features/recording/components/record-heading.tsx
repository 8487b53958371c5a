import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/ui/merge-classes';
import { Heading, Text } from '@/shared/ui/text';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

export function RecordHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const isShortScreen = useIsShortScreen();

  return (
    <View className={isShortScreen ? 'gap-1' : 'gap-3'}>
      <Heading className={mergeClasses('text-center', !isShortScreen && 'text-4xl')}>
        {title}
      </Heading>
      <Text className="text-center text-muted">{subtitle}</Text>
    </View>
  );
}
