import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';

interface RoundControlProps {
  label: string;
  isOnHero?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** One of the three labelled controls at the bottom of Record. */
export function RoundControl({
  label,
  isOnHero = false,
  isBusy,
  onPress,
  children,
}: RoundControlProps & { children: ReactNode }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className="flex-1 items-center gap-2"
      onPress={() => onPress()}
    >
      <View className="h-28.5 items-center justify-center">{children}</View>
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className={mergeClasses(
          'text-center font-semibold text-sm',
          isOnHero ? 'text-hero-muted' : 'text-muted',
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function SideControl({ icon, ...props }: RoundControlProps & { icon: IconName }): ReactNode {
  return (
    <RoundControl {...props}>
      <View
        className={mergeClasses(
          'size-14 items-center justify-center rounded-full',
          props.isOnHero ? 'bg-hero-surface' : 'bg-surface',
        )}
      >
        <Icon
          name={icon}
          size={25}
          className={mergeClasses(props.isOnHero && 'text-hero-foreground')}
        />
      </View>
    </RoundControl>
  );
}
