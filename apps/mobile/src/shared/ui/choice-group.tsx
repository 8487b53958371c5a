import { RadioGroup } from 'heroui-native/radio-group';
import type { ReactNode } from 'react';

interface ChoiceGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  className: string;
  optionClassName: string;
  renderOption: (option: Value, isSelected: boolean) => ReactNode;
  onChange: (value: Value) => void;
}

/** A radio group with typed values, whose caller draws the options. */
export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  className,
  optionClassName,
  renderOption,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <RadioGroup
      aria-label={label}
      value={value}
      className={className}
      onValueChange={(selected) => onChange(options.find((option) => option === selected) ?? value)}
    >
      {options.map((option) => (
        <RadioGroup.Item key={option} value={option} className={optionClassName}>
          {({ isSelected }) => renderOption(option, isSelected)}
        </RadioGroup.Item>
      ))}
    </RadioGroup>
  );
}
