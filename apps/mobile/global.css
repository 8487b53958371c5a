@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@layer theme {
  :root {
    @variant light {
      --background: #ffffff;
      --surface: #f6f5f1;
      --default: #edebe6;
      --overlay: #ffffff;
      --segment: #ffffff;
      --foreground: #171a18;
      --muted: #63675f;
      --separator: #e6e4de;
      --track: #c6c6bf;
      --accent: #0b6b4f;
      --accent-foreground: #ffffff;
      --accent-soft: #dff3e7;
      --danger: #c62828;
      --danger-foreground: #ffffff;
      --danger-soft: #fde8e6;
      --warning: #7a4b00;
      --warning-soft: #fdf0d5;
      --linkedin: #0a66c2;
    }

    @variant dark {
      --background: #101311;
      --surface: #1c201d;
      --default: #2a2f2b;
      --overlay: #171b18;
      --segment: #454b46;
      --foreground: #f4f5f1;
      --muted: #a5aba2;
      --separator: #2f3430;
      --track: #4d534e;
      --accent: #c8f169;
      --accent-foreground: #0a2a1f;
      --accent-soft: #22361f;
      --danger: #ff8a80;
      --danger-foreground: #2b0d0b;
      --danger-soft: #42201e;
      --warning: #f5c66b;
      --warning-soft: #3a2e14;
      --linkedin: #70b5f9;
    }
  }
}

@theme inline static {
  --color-track: var(--track);
  --color-accent-soft: var(--accent-soft);
  --color-danger-soft: var(--danger-soft);
  --color-warning-soft: var(--warning-soft);
  --color-linkedin: var(--linkedin);

  /* The hero colors are the same in both themes. */
  --color-hero: #083d2e;
  --color-hero-surface: #17503f;
  --color-hero-foreground: #ffffff;
  --color-hero-muted: #b3d1c4;
  --color-hero-accent: #c8f169;
  --color-hero-danger: #ff6b61;
  --color-hero-warning: #f5c66b;
  --color-hero-linkedin: #0a66c2;
}

@theme {
  --font-normal: 'Figtree_400Regular';
  --font-medium: 'Figtree_500Medium';
  --font-semibold: 'Figtree_600SemiBold';
  --font-bold: 'Figtree_700Bold';

  /* Tailwind's own size names, so that tailwind-merge and heroui-native recognize them. */
  --text-xs: 13px;
  --text-xs--line-height: 18px;
  --text-sm: 14px;
  --text-sm--line-height: 20px;
  --text-base: 16px;
  --text-base--line-height: 23px;
  --text-lg: 17px;
  --text-lg--line-height: 24px;
  --text-xl: 20px;
  --text-xl--line-height: 26px;
  --text-2xl: 24px;
  --text-2xl--line-height: 30px;
  --text-4xl: 34px;
  --text-4xl--line-height: 39px;
  --text-7xl: 72px;
  --text-7xl--line-height: 80px;

  --radius-card: 20px;
  --shadow-floating: 0 4px 20px #00000033;
}
