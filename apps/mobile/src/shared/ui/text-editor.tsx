import { Stack } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { TextInput } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/shared/hooks/use-android-back';
import type { Draft } from '@/shared/hooks/use-autosave';

import { Card } from './card';
import { HeaderDoneButton } from './header-button';
import { mergeClasses } from './merge-classes';
import { CONTENT_COLUMN_CLASS } from './screen';
import { MAX_FONT_SCALE } from './text';

const BOTTOM_MARGIN = 16;

interface TextEditorProps {
  title: string;
  /** The accessible name of the input. */
  label: string;
  placeholder: string;
  draft: Draft;
  maxLength: number;
  aboveInput?: ReactNode;
  belowInput?: ReactNode;
  /** Sits under the card, above the keyboard. */
  action?: ReactNode;
  onDone: () => void;
}

/** A card that fills the space above the keyboard, in which long text scrolls. */
export function TextEditor({
  title,
  label,
  placeholder,
  draft,
  maxLength,
  aboveInput,
  belowInput,
  action,
  onDone,
}: TextEditorProps): ReactNode {
  useAndroidBack(onDone);
  // New options would render the whole navigator on every keystroke.
  const screenOptions = useMemo(
    () => ({ title, headerRight: () => <HeaderDoneButton onPress={onDone} /> }),
    [onDone, title],
  );

  // This value is the keyboard's translation: its height, negated.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, BOTTOM_MARGIN - keyboardOffset.get()),
  }));

  return (
    <>
      <Stack.Screen options={screenOptions} />
      <Animated.View
        style={paddingStyle}
        className={mergeClasses(CONTENT_COLUMN_CLASS, 'flex-1 gap-2.5 pt-2')}
      >
        <Card className="flex-1 gap-2 border-2 border-accent p-3.5">
          {aboveInput}
          <TextInput
            autoFocus
            multiline
            aria-label={label}
            placeholder={placeholder}
            value={draft.text}
            maxLength={maxLength}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            textAlignVertical="top"
            className="flex-1 p-0 font-normal text-base text-foreground outline-0"
            cursorColorClassName="accent-accent"
            selectionColorClassName="ios:accent-accent"
            placeholderTextColorClassName="accent-muted"
            onChangeText={draft.changeText}
          />
          {belowInput}
        </Card>
        {action}
      </Animated.View>
    </>
  );
}
