import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/shared/navigation/go-back';

import { IconButton, type IconButtonProps } from './icon-button';
import { LIMITED_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';

// iOS draws its own background behind the items of a native header.
export function HeaderButton(props: IconButtonProps): ReactNode {
  return <IconButton {...props} className="ios:bg-transparent" />;
}

export function HeaderBackButton(): ReactNode {
  const { t } = useTranslation();
  return <HeaderButton label={t('common.back')} icon="chevron-back" onPress={goBack} />;
}

export function HeaderDoneButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      className="justify-center rounded-full bg-accent px-4 ios:bg-transparent"
      onPress={() => onPress()}
    >
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="font-bold text-accent-foreground ios:text-accent"
      >
        {t('common.done')}
      </Text>
    </Touchable>
  );
}
