import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { CONTENT_COLUMN_CLASS } from '@/shared/ui/screen';
import { Heading, Text } from '@/shared/ui/text';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

import {
  GenerateIllustration,
  ILLUSTRATION_SIZE,
  ShareIllustration,
  SpeakIllustration,
} from './onboarding-illustrations';

export const PANEL_NAMES = ['speak', 'generate', 'share'] as const;
type PanelName = (typeof PANEL_NAMES)[number];

const ILLUSTRATIONS: Record<PanelName, ReactNode> = {
  speak: <SpeakIllustration />,
  generate: <GenerateIllustration />,
  share: <ShareIllustration />,
};

function AudioStatement(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="flex-row gap-3">
      <Icon name="lock-closed" className="text-accent" />
      <View className="flex-1">
        <Text className="font-bold text-sm">{t('onboarding.audioStatement')}</Text>
        <Text className="text-sm text-muted">{t('onboarding.audioDetail')}</Text>
      </View>
    </Card>
  );
}

export function OnboardingPanel({ name }: { name: PanelName }): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [scale, setScale] = useState(1);

  function fitIllustration({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width, layout.height, ILLUSTRATION_SIZE) / ILLUSTRATION_SIZE);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      <View className={mergeClasses(CONTENT_COLUMN_CLASS, 'grow gap-4 pb-2')}>
        <View
          aria-hidden
          className="max-h-105 min-h-32 grow items-center justify-center overflow-hidden rounded-4xl bg-hero"
          onLayout={fitIllustration}
        >
          <View className="absolute" style={{ transform: [{ scale }] }}>
            {ILLUSTRATIONS[name]}
          </View>
        </View>
        <View className={mergeClasses('gap-2 px-2', !isShortScreen && 'pt-3')}>
          <Heading className={mergeClasses(!isShortScreen && 'text-4xl')}>
            {t(`onboarding.${name}.title`)}
          </Heading>
          <Text className="text-lg text-muted">{t(`onboarding.${name}.message`)}</Text>
        </View>
        {name === 'share' && <AudioStatement />}
      </View>
    </ScrollView>
  );
}
