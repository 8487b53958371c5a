import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

const packagedMock = jest.requireActual('@lodev09/react-native-true-sheet/reanimated/mock');

export const { ReanimatedTrueSheetProvider, useReanimatedTrueSheet } = packagedMock;

/** Wraps the content as the native sheet does, so that its aria-modal does not hide the header. */
export function ReanimatedTrueSheet({ children, ...props }: PropsWithChildren) {
  return (
    <packagedMock.ReanimatedTrueSheet {...props}>
      <View>{children}</View>
    </packagedMock.ReanimatedTrueSheet>
  );
}
