import { Button as HeroButton } from 'heroui-native/button';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';

export interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
  iconClassName?: string;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  iconSize = 22,
  isDisabled,
  className,
  iconClassName,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <HeroButton
      isIconOnly
      aria-label={label}
      feedbackVariant="scale"
      isDisabled={isDisabled}
      className={mergeClasses('size-11 rounded-full bg-surface', className)}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={iconSize} className={iconClassName} />
    </HeroButton>
  );
}
