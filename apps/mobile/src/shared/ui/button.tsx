import { Button as HeroButton } from 'heroui-native/button';
import type { ReactNode } from 'react';
import { tv, type VariantProps } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { REDUCED_FONT_SCALE, Text } from './text';

const getButtonClasses = tv({
  slots: {
    root: 'h-auto min-h-13.5 gap-2 rounded-2xl px-4 py-2',
    content: '',
    spinner: 'accent-foreground',
  },
  variants: {
    variant: {
      primary: {
        root: 'bg-accent',
        content: 'text-accent-foreground',
        spinner: 'accent-accent-foreground',
      },
      neutral: { root: 'bg-default', content: 'text-foreground' },
      soft: { root: 'bg-accent-soft', content: 'text-accent' },
      ghost: { root: 'bg-transparent', content: 'text-muted' },
      danger: { root: 'bg-danger', content: 'text-danger-foreground' },
      hero: { root: 'bg-hero-surface', content: 'text-hero-foreground' },
      heroAccent: { root: 'bg-hero-accent', content: 'text-hero' },
    },
  },
  defaultVariants: { variant: 'primary' },
});

interface ButtonProps extends VariantProps<typeof getButtonClasses> {
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant,
  isDisabled = false,
  isLoading = false,
  className,
  onPress,
}: ButtonProps): ReactNode {
  const classes = getButtonClasses({ variant });

  return (
    <HeroButton
      aria-label={label}
      aria-busy={isLoading}
      feedbackVariant="scale"
      isDisabled={isDisabled}
      className={classes.root({ className })}
      onPress={() => onPress()}
    >
      {isLoading && <Spinner colorClassName={classes.spinner()} />}
      {icon && !isLoading && <Icon name={icon} size={18} className={classes.content()} />}
      <Text
        maxFontSizeMultiplier={REDUCED_FONT_SCALE}
        className={classes.content({ className: 'shrink text-center font-bold' })}
      >
        {label}
      </Text>
    </HeroButton>
  );
}
