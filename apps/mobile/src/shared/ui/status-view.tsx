import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { Icon, type IconName } from './icon';
import { LogoMark } from './logo';
import { mergeClasses } from './merge-classes';
import { Heading, Text } from './text';
import { type Tone, TONE_CLASSES } from './tone';
import { useColorToken } from './use-color-token';

interface StatusViewProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Every empty state and error state. */
export function StatusView({ icon, tone, title, message, children }: StatusViewProps): ReactNode {
  const barColor = useColorToken('accent');
  const lineColor = useColorToken('track');
  useAnnouncement(title);

  return (
    <View className="grow items-center justify-center gap-2 py-6">
      <View
        aria-hidden
        className="mb-5 h-32 w-44 items-center justify-center rounded-4xl bg-surface"
      >
        <LogoMark size={124} barColor={barColor} lineColor={lineColor} />
        <View className="absolute -right-5 -bottom-4.5 rounded-full bg-background p-1">
          <View
            className={mergeClasses(
              'size-13 items-center justify-center rounded-full',
              TONE_CLASSES[tone].background,
            )}
          >
            <Icon name={icon} size={24} className={TONE_CLASSES[tone].content} />
          </View>
        </View>
      </View>
      <Heading className={mergeClasses('text-center', message === undefined && 'text-xl')}>
        {title}
      </Heading>
      {message !== undefined && <Text className="max-w-76 text-center text-muted">{message}</Text>}
      {children}
    </View>
  );
}
