import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/shared/navigation/go-back';
import { Icon } from '@/shared/ui/icon';
import { IconButton } from '@/shared/ui/icon-button';
import { LevelBars } from '@/shared/ui/level-bars';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { CONTENT_COLUMN_CLASS } from '@/shared/ui/screen';
import { Heading, LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

export function PaywallHeader(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();

  return (
    <View
      className={mergeClasses('bg-hero pt-safe-offset-2', isShortScreen && 'rounded-b-3xl pb-2')}
    >
      {isFocused && <StatusBar style="light" />}
      <View
        className={mergeClasses(
          CONTENT_COLUMN_CLASS,
          'flex-row items-center justify-between pb-2 pl-6',
        )}
      >
        {isShortScreen ? (
          <Heading
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className="flex-1 text-xl text-hero-foreground"
          >
            {t('paywall.title')}
          </Heading>
        ) : (
          <LevelBars
            heights={[35, 85, 55, 100, 45]}
            className="h-10 gap-1"
            barClassName="w-2 bg-hero-accent"
          />
        )}
        <IconButton
          label={t('common.close')}
          icon="close"
          className="bg-hero-surface"
          iconClassName="text-hero-foreground"
          onPress={goBack}
        />
      </View>
      {isShortScreen && (
        <Text
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className={mergeClasses(CONTENT_COLUMN_CLASS, 'px-6 pb-1.5 text-sm text-hero-muted')}
        >
          {t('paywall.benefits.0')}
        </Text>
      )}
    </View>
  );
}

function BenefitList(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-2.5">
      {t('paywall.benefits', { returnObjects: true }).map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" className="text-hero-accent" />
          <Text className="flex-1 font-medium text-hero-foreground">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

export function PaywallHero(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="rounded-b-4xl bg-hero">
      <View className={mergeClasses(CONTENT_COLUMN_CLASS, 'gap-3.5 px-6 pt-1 pb-6')}>
        <Heading className="text-4xl text-hero-foreground">{t('paywall.title')}</Heading>
        <BenefitList />
      </View>
    </View>
  );
}
