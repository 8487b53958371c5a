export const MIN_DURATION_MS = 1000;
export const MAX_DURATION_MS = 5 * 60 * 1000;
export const FINAL_WARNING_MS = 30 * 1000;

const WAVEFORM_BAR_COUNT = 30;

/** A recording that is not a post yet. Discarding removes it, so that state is never stored. */
export type Recording = {
  id: string;
  fileUri: string;
  durationMs: number;
  createdAt: string;
  /** Levels from 0 to 1, for the playback bars. */
  waveform: number[];
} & ({ state: 'recorded' | 'uploading' } | { state: 'transcribed'; transcript: string });

/** Formats as m:ss, to the nearest second. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Samples the levels at even intervals. Averages would flatten a long recording. */
export function createWaveform(levels: number[]): number[] {
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const level = levels[Math.floor(((index + 0.5) * levels.length) / WAVEFORM_BAR_COUNT)] ?? 0;
    return Math.round(level * 100) / 100;
  });
}
