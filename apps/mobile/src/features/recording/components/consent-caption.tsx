import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/icon';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

/** Names the AI service beside the control that sends something to it. */
export function ConsentCaption({ message }: { message: string }): ReactNode {
  const isShortScreen = useIsShortScreen();

  return (
    <View className="flex-row items-center justify-center gap-1.5 py-1">
      {!isShortScreen && <Icon name="lock-closed" size={14} className="text-muted" />}
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="shrink text-center text-xs text-muted"
      >
        {message}
      </Text>
    </View>
  );
}
