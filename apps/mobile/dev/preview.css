/* Corrections for the browser preview. A phone ignores this file. */

/* box-none is a React Native value, not a CSS one. */
.pointer-events-box-none,
.pointer-events-box-none > * {
  pointer-events: none;
}
