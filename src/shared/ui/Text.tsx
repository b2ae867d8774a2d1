import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  mainAmount: 'text-[38px] font-bold leading-[46px] tracking-tight',
  screenTitle: 'text-[30px] font-bold leading-[36px] tracking-tight',
  heading: 'text-[20px] font-bold leading-[26px]',
  title: 'text-[17px] font-semibold leading-[22px]',
  bodyStrong: 'text-[16px] font-semibold leading-[21px]',
  body: 'text-[16px] leading-[22px]',
  secondaryStrong: 'text-[14px] font-semibold leading-[19px]',
  secondary: 'text-[14px] leading-[19px]',
  label: 'text-[12px] font-bold uppercase leading-[16px] tracking-wider',
  chip: 'text-[12px] font-semibold leading-[16px]',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  'muted-foreground': 'text-muted-foreground',
  'primary-foreground': 'text-primary-foreground',
  link: 'text-link',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
};

/** WCAG asks for 200%. Above that, a row of two controls no longer fits a phone. */
export const MAX_FONT_SCALE = 2;

/** Display sizes grow less, as the system's own do, so that a six-figure amount keeps one line. */
const DISPLAY_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  mainAmount: 1.2,
  screenTitle: 1.5,
};

type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'foreground', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      {...props}
    />
  );
}
