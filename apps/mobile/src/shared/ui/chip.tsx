import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  className?: string;
  contentClassName?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  className,
  contentClassName,
}: ChipProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'my-1 min-h-9 shrink flex-row items-center gap-1.5 rounded-full bg-surface px-3.5',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} className={contentClassName} />}
      <Text className={mergeClasses('shrink font-semibold text-sm', contentClassName)}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} className="text-muted" />}
    </View>
  );
}

interface ChipButtonProps extends ChipProps {
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChipButton({
  accessibilityLabel,
  isDisabled,
  onPress,
  ...chipProps
}: ChipButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? chipProps.label}
      disabled={isDisabled}
      className="max-w-full flex-row"
      onPress={() => onPress()}
    >
      <Chip {...chipProps} />
    </Touchable>
  );
}
