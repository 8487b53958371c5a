import { Input, type InputProps } from 'heroui-native/input';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { MAX_FONT_SCALE } from './text';

interface TextFieldProps extends InputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  /** A 44-point control at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon,
  accessory,
  className,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        variant="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={mergeClasses(
          // A line height would push a single line off center on iOS.
          'min-h-13.5 rounded-2xl bg-surface px-4 text-[16px]',
          props.multiline && 'py-4 text-base',
          icon && 'pl-11',
          accessory && 'pr-14',
          className,
        )}
        {...props}
      />
      {icon && (
        <View className="pointer-events-none absolute left-4">
          <Icon name={icon} className="text-muted" />
        </View>
      )}
      {accessory && <View className="absolute right-1.5">{accessory}</View>}
    </View>
  );
}
