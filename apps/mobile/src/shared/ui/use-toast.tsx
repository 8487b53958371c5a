import { useToast as useHeroToast } from 'heroui-native/toast';
import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { FadeInView } from './fade-in-view';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { TextButton } from './text-button';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toaster {
  showToast: (message: string, action?: ToastAction) => void;
  hideToast: () => void;
}

interface ToastProps {
  message: string;
  action?: ToastAction;
  onHide: () => void;
}

/** A plain message sits at the top and passes touches through, so it never blocks a button. */
function Toast({ message, action, onHide }: ToastProps): ReactNode {
  useAnnouncement(message);

  return (
    <FadeInView
      className={mergeClasses(
        'absolute max-w-112 flex-row items-center gap-3 self-center rounded-2xl bg-foreground px-5 shadow-floating',
        action ? 'pointer-events-auto bottom-1 min-h-13.5 w-full' : 'pointer-events-none top-0',
      )}
    >
      <Text
        role="alert"
        className={mergeClasses('shrink py-2.5 font-semibold text-background', action && 'grow')}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          textClassName="text-base text-background underline"
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </FadeInView>
  );
}

export function useToast(): Toaster {
  const { toast } = useHeroToast();

  return useMemo(() => {
    function hideToast(): void {
      toast.hide('all');
    }

    function showToast(message: string, action?: ToastAction): void {
      if (action) {
        // The keyboard would cover the action.
        Keyboard.dismiss();
      }
      toast.show({
        duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
        component: () => <Toast message={message} action={action} onHide={hideToast} />,
      });
    }

    return { showToast, hideToast };
  }, [toast]);
}
