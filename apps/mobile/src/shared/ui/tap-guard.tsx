import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

const GUARD_DURATION_MS = 400;

/**
 * Ignores touches just after its children appear, so that the second half of a double tap cannot
 * press a control that replaced the tapped one, such as Discard in the position of Cancel.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isGuarding, setIsGuarding] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
      return () => {
        clearTimeout(timer);
        setIsGuarding(true);
      };
    }, []),
  );

  return (
    <View className="gap-2.5">
      {children}
      {isGuarding && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
