import { useCSSVariable } from 'uniwind';

export type ColorToken =
  | 'accent'
  | 'background'
  | 'danger'
  | 'foreground'
  | 'hero-accent'
  | 'hero-foreground'
  | 'hero-surface'
  | 'hero-warning'
  | 'separator'
  | 'track';

/** Resolves a color of global.css for a prop that takes no class name. */
export function useColorToken(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
