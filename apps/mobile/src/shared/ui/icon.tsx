import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { withUniwind } from 'uniwind';

import { mergeClasses } from './merge-classes';

const StyledIonicons = withUniwind(Ionicons);

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  className?: string;
}

/** Decorative: the control that contains the icon carries the accessible name. */
export function Icon({ name, size = 20, className }: IconProps): ReactNode {
  return (
    <StyledIonicons
      aria-hidden
      name={name}
      size={size}
      className={mergeClasses('text-foreground', className)}
    />
  );
}
