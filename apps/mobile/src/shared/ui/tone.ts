/** Tailwind finds class names by scanning source text, so each one is written out in full. */
export const TONE_CLASS_NAMES = {
  default: { text: 'text-foreground', icon: 'accent-foreground' },
  muted: { text: 'text-muted-foreground', icon: 'accent-muted-foreground' },
  primary: { text: 'text-primary', icon: 'accent-primary' },
  accent: { text: 'text-accent-foreground', icon: 'accent-accent-foreground' },
  success: { text: 'text-success', icon: 'accent-success' },
  warning: { text: 'text-warning', icon: 'accent-warning' },
  destructive: { text: 'text-destructive', icon: 'accent-destructive' },
  onPrimary: { text: 'text-primary-foreground', icon: 'accent-primary-foreground' },
  onDestructive: { text: 'text-destructive-foreground', icon: 'accent-destructive-foreground' },
}

export type Tone = keyof typeof TONE_CLASS_NAMES
