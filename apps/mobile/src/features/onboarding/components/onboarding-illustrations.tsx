import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/icon';
import { LevelBars } from '@/shared/ui/level-bars';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { Text } from '@/shared/ui/text';

/** Each illustration is drawn for a square of this size, and scaled to fit its panel. */
export const ILLUSTRATION_SIZE = 350;

interface PostPlaceholderProps {
  /** The width of each line, in percent. */
  lineWidths: number[];
  className: string;
  children: ReactNode;
}

function PostPlaceholder({ lineWidths, className, children }: PostPlaceholderProps): ReactNode {
  return (
    <View className={mergeClasses('gap-2.5 rounded-card bg-hero-foreground p-4', className)}>
      {children}
      {lineWidths.map((width, index) => (
        <View key={index} className="h-3 rounded-full bg-hero/10" style={{ width: `${width}%` }} />
      ))}
    </View>
  );
}

export function SpeakIllustration(): ReactNode {
  return (
    <LevelBars
      heights={[23, 51, 88, 60, 100, 46, 25]}
      className="h-65 gap-3"
      barClassName="w-7.5 bg-hero-accent"
    />
  );
}

export function GenerateIllustration(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="w-74 items-center gap-4">
      <Text allowFontScaling={false} className="px-3 text-center text-hero-muted">
        {t('onboarding.generate.exampleSpeech')}
      </Text>
      <View className="size-11 items-center justify-center rounded-full bg-hero-accent">
        <Icon name="arrow-down" className="text-hero" />
      </View>
      <PostPlaceholder lineWidths={[100, 92, 56]} className="w-full">
        <Text allowFontScaling={false} className="font-bold text-lg text-hero">
          {t('onboarding.generate.examplePost')}
        </Text>
      </PostPlaceholder>
    </View>
  );
}

export function ShareIllustration(): ReactNode {
  return (
    <View className="h-52 w-72">
      <PostPlaceholder lineWidths={[100, 92, 96, 88, 50]} className="w-42 -rotate-7">
        <Icon name="logo-linkedin" size={30} className="text-hero-linkedin" />
      </PostPlaceholder>
      <PostPlaceholder
        lineWidths={[100, 92, 60]}
        className="absolute top-17 right-0 w-42 rotate-6 shadow-floating"
      >
        <Icon name="logo-x" size={28} className="text-hero" />
      </PostPlaceholder>
    </View>
  );
}
