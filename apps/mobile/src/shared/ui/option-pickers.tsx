import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './chip';
import { ChoiceGroup } from './choice-group';
import { mergeClasses } from './merge-classes';
import { Section } from './section';
import { LIMITED_FONT_SCALE, Text } from './text';

interface OptionPickerProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function ChipPicker<Value extends string>({
  getLabel,
  ...props
}: OptionPickerProps<Value>): ReactNode {
  return (
    <Section title={props.label}>
      <ChoiceGroup
        {...props}
        className="-my-1 flex-row flex-wrap gap-x-2 gap-y-0"
        optionClassName="active:opacity-60"
        renderOption={(option, isSelected) => (
          <Chip
            label={getLabel(option)}
            className={isSelected ? 'bg-accent' : 'bg-default'}
            contentClassName={mergeClasses(isSelected && 'text-accent-foreground')}
          />
        )}
      />
    </Section>
  );
}

export function SegmentedPicker<Value extends string>({
  getLabel,
  renderIcon,
  ...props
}: OptionPickerProps<Value> & { renderIcon?: (option: Value) => ReactNode }): ReactNode {
  return (
    <Section title={props.label}>
      <ChoiceGroup
        {...props}
        className="flex-row gap-0 rounded-2xl bg-default"
        optionClassName="flex-1 p-0.75 active:opacity-60"
        renderOption={(option, isSelected) => (
          <View
            className={mergeClasses(
              'min-h-9.5 flex-1 flex-row items-center justify-center gap-1.5 rounded-[13px]',
              isSelected && 'bg-segment',
            )}
          >
            {renderIcon?.(option)}
            <Text
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              className={isSelected ? 'font-bold text-sm' : 'font-semibold text-sm text-muted'}
            >
              {getLabel(option)}
            </Text>
          </View>
        )}
      />
    </Section>
  );
}
