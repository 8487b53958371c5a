/** Desktop Chromium has no connection type, so NetInfo would report "unknown" when offline. */
export function defineConnectionType(): void {
  if ('connection' in navigator) {
    Object.defineProperty(navigator.connection, 'type', {
      configurable: true,
      get: () => (navigator.onLine ? 'other' : 'none'),
    });
  }
}
