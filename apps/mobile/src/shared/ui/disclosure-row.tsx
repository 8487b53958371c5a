import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FadeInView } from './fade-in-view';
import type { IconName } from './icon';
import { ActionRow } from './row-group';

interface DisclosureRowProps {
  label: string;
  icon: IconName;
  children: ReactNode;
}

export function DisclosureRow({ label, icon, children }: DisclosureRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ActionRow
        label={label}
        icon={icon}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <FadeInView>{children}</FadeInView>}
    </View>
  );
}
