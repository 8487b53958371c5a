import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { Touchable } from './touchable';

const ROW_CLASS = 'min-h-13.5 flex-row items-center gap-3';
const TONE_CLASSES = { default: 'text-foreground', accent: 'text-accent', danger: 'text-danger' };

/** A card of rows with separators between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="py-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-separator" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ActionRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  /** A chevron by default; null for a row that acts instead of navigating. */
  trailingIcon?: IconName | null;
  tone?: keyof typeof TONE_CLASSES;
  maxLabelLines?: number;
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionRow({
  label,
  value,
  icon,
  trailingIcon = 'chevron-forward',
  tone = 'default',
  maxLabelLines,
  isExpanded,
  isDisabled,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      className={ROW_CLASS}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} className={TONE_CLASSES[tone]} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-2">
        <Text
          numberOfLines={maxLabelLines}
          className={mergeClasses('max-w-full font-semibold', TONE_CLASSES[tone])}
        >
          {label}
        </Text>
        {value !== undefined && (
          <Text className="max-w-full font-medium text-sm text-muted">{value}</Text>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={17} className="text-muted" />}
    </Touchable>
  );
}

/** A row whose control is its child. */
export function ControlRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className={mergeClasses(ROW_CLASS, 'flex-wrap justify-between gap-y-0 py-1.25')}>
      <Text className="max-w-full font-semibold">{label}</Text>
      {children}
    </View>
  );
}
