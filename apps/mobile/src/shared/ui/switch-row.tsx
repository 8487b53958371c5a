import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ControlRow } from './row-group';
import { Touchable } from './touchable';
import { useColorToken } from './use-color-token';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target; the switch only shows the state. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  const offColor = useColorToken('track');
  const onColor = useColorToken('accent');

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ControlRow label={label}>
        <View aria-hidden className="pointer-events-none h-11 justify-center">
          <Switch
            role="none"
            tabIndex={-1}
            isSelected={isOn}
            animation={{ backgroundColor: { value: [offColor, onColor] } }}
            className="h-7.5 w-13"
          >
            <Switch.Thumb className="h-6.5 w-6.5" />
          </Switch>
        </View>
      </ControlRow>
    </Touchable>
  );
}
