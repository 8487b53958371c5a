import type { ReactNode } from 'react';

import { mergeClasses } from './merge-classes';
import { REDUCED_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  isDisabled?: boolean;
  className?: string;
  textClassName?: string;
  onPress: () => void;
}

export function TextButton({
  label,
  isDisabled,
  className,
  textClassName,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      className={mergeClasses('justify-center', className)}
      onPress={() => onPress()}
    >
      <Text
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        className={mergeClasses('font-bold text-sm text-accent', textClassName)}
      >
        {label}
      </Text>
    </Touchable>
  );
}
