import type { ColorName } from './useTheme';

export const TONES = {
  neutral: { color: 'muted-foreground', fillClass: 'bg-muted' },
  info: { color: 'info', fillClass: 'bg-info-fill' },
  success: { color: 'success', fillClass: 'bg-success-fill' },
  warning: { color: 'warning', fillClass: 'bg-warning-fill' },
  destructive: { color: 'destructive', fillClass: 'bg-destructive-fill' },
} as const satisfies Record<string, { color: ColorName; fillClass: string }>;

export type Tone = keyof typeof TONES;
