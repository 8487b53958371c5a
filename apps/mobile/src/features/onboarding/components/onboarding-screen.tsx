import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { onboardingFinished } from '@/features/settings/preferences.slice';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { useSingleFlight } from '@/shared/hooks/use-single-flight';
import { requestMicrophonePermission } from '@/shared/infra/audio/microphone-permission';
import { Button } from '@/shared/ui/button';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { ScreenFooter, StatusBarSpacer } from '@/shared/ui/screen';

import { OnboardingPanel, PANEL_NAMES } from './onboarding-panel';

function PageIndicator({ activeIndex }: { activeIndex: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('onboarding.progress', { step: activeIndex + 1, stepCount: PANEL_NAMES.length });
  useAnnouncement(label);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-row justify-center gap-1.5 py-2.5"
    >
      {PANEL_NAMES.map((name, index) => (
        <View
          key={name}
          className={mergeClasses(
            'h-2 rounded-full',
            index === activeIndex ? 'w-6 bg-accent' : 'w-2 bg-track',
          )}
        />
      ))}
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const isLastPanel = activeIndex >= PANEL_NAMES.length - 1;

  function showNextPanel(): void {
    pagerRef.current?.scrollTo({ x: (activeIndex + 1) * width, animated: !isMotionReduced });
  }

  const [finishOnboarding] = useSingleFlight(async () => {
    // Record explains a refusal when the user first needs the microphone.
    await requestMicrophonePermission();
    dispatch(onboardingFinished());
  });

  return (
    <View className="flex-1 bg-background">
      <StatusBarSpacer />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        testID="onboarding-pager"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        className="mt-2"
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PANEL_NAMES.map((name, index) => (
          <View key={name} aria-hidden={index !== activeIndex} className="h-full" style={{ width }}>
            <OnboardingPanel name={name} />
          </View>
        ))}
      </ScrollView>
      <ScreenFooter>
        <PageIndicator activeIndex={activeIndex} />
        <Button
          label={t(isLastPanel ? 'onboarding.allowMicrophone' : 'onboarding.next')}
          onPress={isLastPanel ? finishOnboarding : showNextPanel}
        />
      </ScreenFooter>
    </View>
  );
}
