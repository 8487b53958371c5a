import { BottomSheet } from 'heroui-native/bottom-sheet';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { IconButton } from './icon-button';
import { mergeClasses } from './merge-classes';
import { REDUCED_FONT_SCALE, MAX_FONT_SCALE } from './text';
import { useIsShortScreen } from './use-is-short-screen';
import type { SheetController } from './use-sheet';

const CORNER_RADIUS = 32;
const MAX_WIDTH = 480;
const TALL_DETENT = 0.92;

interface SheetProps {
  controller: SheetController;
  title: string;
  description?: string;
  /** Stays under the title while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height in place of its content's. */
  isTall?: boolean;
  children?: ReactNode;
}

export function Sheet({
  controller: { isOpen, close, nativeRef, handleDismiss },
  title,
  description,
  header,
  footer,
  isTall = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isShortScreen = useIsShortScreen();
  const { height } = useWindowDimensions();

  if (!isOpen) {
    return null;
  }

  const titleBar = (
    <View className="gap-2 px-4 pt-6 pb-1">
      <View className="flex-row items-center gap-3">
        <BottomSheet.Title
          maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          className={mergeClasses('flex-1 font-bold', isShortScreen ? 'text-xl' : 'text-2xl')}
        >
          {title}
        </BottomSheet.Title>
        <IconButton label={t('common.close')} icon="close" iconSize={20} onPress={close} />
      </View>
      {header}
    </View>
  );
  const footerBar = footer ? (
    <View className="border-t border-separator bg-overlay px-4 pt-3 pb-4">{footer}</View>
  ) : undefined;

  // BottomSheet.Content is not used: its inner view cannot shrink, so long content would not scroll.
  return (
    <BottomSheet
      ref={nativeRef}
      initialDetentIndex={0}
      detents={[isTall ? TALL_DETENT : 'auto']}
      cornerRadius={CORNER_RADIUS}
      maxContentWidth={MAX_WIDTH}
      maxContentHeight={height * TALL_DETENT}
      scrollableRef={scrollViewRef}
      accessibilityOptions={{ paneTitle: title }}
      style={isTall ? { flex: 1 } : { flexShrink: 1 }}
      header={titleBar}
      footer={footerBar}
      onDidDismiss={handleDismiss}
    >
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 pb-4"
      >
        {description !== undefined && (
          <BottomSheet.Description maxFontSizeMultiplier={MAX_FONT_SCALE} className="pb-1">
            {description}
          </BottomSheet.Description>
        )}
        {children}
      </ScrollView>
    </BottomSheet>
  );
}
