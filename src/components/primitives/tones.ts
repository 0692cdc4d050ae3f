import type {ColorToken} from '../../config/theme';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_STYLES: Record<Tone, {backgroundClass: string; textClass: string; color: ColorToken}> = {
  accent: {backgroundClass: 'bg-accent-subtle', textClass: 'text-accent', color: 'accent'},
  success: {backgroundClass: 'bg-success-subtle', textClass: 'text-success', color: 'success'},
  warning: {backgroundClass: 'bg-warning-subtle', textClass: 'text-warning', color: 'warning'},
  danger: {backgroundClass: 'bg-danger-subtle', textClass: 'text-danger', color: 'danger'},
  neutral: {backgroundClass: 'bg-surface-muted', textClass: 'text-foreground-muted', color: 'foreground-muted'},
};
