export const TONE_CLASSES = {
  accent: { background: 'bg-accent', content: 'text-accent-foreground' },
  neutral: { background: 'bg-default', content: 'text-foreground' },
  warning: { background: 'bg-warning-soft', content: 'text-warning' },
  danger: { background: 'bg-danger-soft', content: 'text-danger' },
};

export type Tone = keyof typeof TONE_CLASSES;
