import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { classes } from '@/lib/classes';

const textClasses = cva('font-sans', {
  variants: {
    variant: {
      title: 'text-2xl font-bold',
      heading: 'text-xl font-bold',
      subheading: 'text-lg font-semibold',
      strong: 'text-base font-semibold',
      body: 'text-base font-medium',
      small: 'text-sm font-medium',
      caption: 'text-xs font-medium',
    },
    tone: {
      primary: 'text-primary',
      secondary: 'text-secondary',
      accent: 'text-accent',
      danger: 'text-danger',
      success: 'text-success',
      warning: 'text-warning',
      white: 'text-white',
    },
  },
  defaultVariants: { variant: 'body', tone: 'primary' },
});

interface Props extends TextProps, VariantProps<typeof textClasses> {
  /** Digits of equal width, so that prices and countdowns don't jitter. */
  tabular?: boolean;
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant, tone, tabular, className, style, ...props }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      className={classes(textClasses({ variant, tone }), className)}
      style={tabular ? [TABULAR, style] : style}
    />
  );
}
