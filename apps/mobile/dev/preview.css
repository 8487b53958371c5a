/* Corrections for the browser preview. A phone ignores this file. */

/* box-none is a React Native value, not a CSS one. */
.pointer-events-box-none {
  pointer-events: none;
}

/* heroui-native moves the thumb with the style `start`, which CSS lacks. */
[aria-checked='true'] > .switch__thumb {
  right: 2px;
  left: auto !important;
}

/* The stack header has no margins and no safe area in a browser. Only its title has this style. */
div:has(> div > h1[style*='font-family']) {
  align-self: center;
  width: 100%;
  max-width: 480px;
  padding-inline: 16px;
}

div:has(> div > div > h1[style*='font-family']) {
  height: calc(56px + env(safe-area-inset-top)) !important;
  padding-block: calc(8px + env(safe-area-inset-top)) 4px;
}

/* heroui-native draws this ring only on iOS and Android. */
.input__input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

textarea {
  resize: none;
}

/* A phone falls back to its system font for other scripts; a browser falls back to a serif. */
:root {
  --font-normal: 'Figtree_400Regular', sans-serif;
  --font-medium: 'Figtree_500Medium', sans-serif;
  --font-semibold: 'Figtree_600SemiBold', sans-serif;
  --font-bold: 'Figtree_700Bold', sans-serif;
}

/* Focusing a control in a sheet that is still opening would scroll the sheet out of position. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}

/* A covered screen keeps its layout on a phone. Without one, FlashList would render every row. */
div[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
