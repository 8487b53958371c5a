import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from './merge-classes';

/** The base of rows, chips and links: a 44-point button that dims while it is pressed. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClasses(
        'min-h-11 min-w-11 active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
