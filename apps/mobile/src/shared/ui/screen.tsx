import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { mergeClasses } from './merge-classes';

/** Centers content on wide screens and applies the screen margin. */
export const CONTENT_COLUMN_CLASS = 'w-full max-w-120 self-center px-4';

const KEYBOARD_CLEARANCE = 64;

interface ScreenProps {
  /** Replaces the native header, and is responsible for the top safe area. */
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** A new value returns the content to its top. */
  scrollKey?: number;
  className?: string;
  contentClassName?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrollKey,
  className,
  contentClassName,
  children,
}: ScreenProps): ReactNode {
  return (
    <View className={mergeClasses('flex-1 bg-background', className)}>
      {header}
      <KeyboardAwareScrollView
        key={scrollKey}
        tabIndex={0}
        alwaysBounceVertical={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className={mergeClasses(
            CONTENT_COLUMN_CLASS,
            'grow gap-3 pt-2',
            footer ? 'pb-3' : 'pb-safe-offset-4',
            contentClassName,
          )}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

/** Scrolls by itself when large text would otherwise leave no room for the content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: '55%' }}
    >
      <View className={mergeClasses(CONTENT_COLUMN_CLASS, 'gap-2.5 pt-1 pb-safe-or-4')}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Adds the top safe-area inset to a screen without a header. */
export function StatusBarSpacer(): ReactNode {
  return <View className="pt-safe-offset-2" />;
}
