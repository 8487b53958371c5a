import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

interface SpinnerProps {
  /** An `accent-*` class. */
  colorClassName?: string;
  size?: 'small' | 'large';
}

/** Decorative: the text or the busy control beside it tells the screen reader. */
export function Spinner({ colorClassName = 'accent-accent', size }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-hidden size={size} colorClassName={colorClassName} />;
}
