const DAY_MS = 86_400_000;

export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getMsUntilUtcMidnight(time: Date): number {
  return DAY_MS - (time.getTime() % DAY_MS);
}
