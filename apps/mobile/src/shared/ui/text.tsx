import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { mergeClasses } from './merge-classes';

export const MAX_FONT_SCALE = 2;
/** For headings, and for the buttons and notices that share a footer of limited height. */
export const REDUCED_FONT_SCALE = 1.6;
/** For text in a control of fixed width. */
export const LIMITED_FONT_SCALE = 1.3;

export function Text({ className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('font-normal text-base text-foreground', className)}
      {...props}
    />
  );
}

export function Heading({ className, ...props }: TextProps): ReactNode {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={REDUCED_FONT_SCALE}
      className={mergeClasses('font-bold text-2xl', className)}
      {...props}
    />
  );
}

export function SectionTitle({ className, ...props }: TextProps): ReactNode {
  return (
    <Text
      role="heading"
      className={mergeClasses('font-semibold text-sm text-muted', className)}
      {...props}
    />
  );
}
