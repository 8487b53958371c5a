import type { AudioRecorder, RecordingStatus } from 'expo-audio';
import { AppState } from 'react-native';

import { activateAudioSession, releaseAudioSession } from './audio-session';

const POLL_INTERVAL_MS = 100;
// A native stop needs a moment to deliver its event, so one idle poll is not yet an interruption.
const INTERRUPTION_POLL_COUNT = 2;
const SILENCE_DBFS = -55;
const LOUD_SPEECH_DBFS = -8;

export interface CapturedAudio {
  fileUri: string;
  durationMs: number;
  /** One value from 0 to 1 for each poll. */
  levels: number[];
}

function toLevel(dbfs: number): number {
  return Math.min(1, Math.max(0, (dbfs - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS)));
}

/** One recording in progress. When the OS interrupts it, it stops and keeps the audio so far. */
export class Capture {
  durationMs = 0;
  levels: number[] = [];
  isPaused = false;
  /** Resolves once, however the capture ends; null when the recorder produced no file. */
  readonly result: Promise<CapturedAudio | null>;

  private readonly recorder: AudioRecorder;
  private readonly listeners = new Set<() => void>();
  private readonly pollTimer: ReturnType<typeof setInterval>;
  private readonly subscriptions: { remove(): void }[];
  private resolveResult?: (audio: CapturedAudio | null) => void;
  private fileUri: string | null;
  private idlePollCount = 0;
  private isStopped = false;

  static async start(recorder: AudioRecorder, maxDurationMs: number): Promise<Capture> {
    await activateAudioSession('recording');
    try {
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxDurationMs / 1000 });
      // iOS ignores a failure to start, and only this property reveals it.
      if (!recorder.isRecording) {
        throw new Error('recorder.isRecording is false after record()');
      }
    } catch (error) {
      // Android rejects the next prepareToRecordAsync() until stop() resets the recorder.
      await recorder.stop().finally(releaseAudioSession);
      throw error;
    }
    return new Capture(recorder);
  }

  private constructor(recorder: AudioRecorder) {
    this.recorder = recorder;
    // After an iOS media services reset, recorder.uri names a new and empty file.
    this.fileUri = recorder.uri;
    this.result = new Promise((resolve) => {
      this.resolveResult = resolve;
    });
    this.pollTimer = setInterval(() => this.pollRecorder(), POLL_INTERVAL_MS);
    this.subscriptions = [
      recorder.addListener('recordingStatusUpdate', (status) => this.handleStatus(status)),
      // Both platforms would resume in the foreground, which can overwrite the earlier audio.
      AppState.addEventListener('change', (state) => state === 'background' && this.stop()),
    ];
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  togglePause(): void {
    if (this.isStopped) {
      return;
    }
    try {
      if (this.isPaused) {
        this.recorder.record();
      } else {
        this.recorder.pause();
      }
    } catch {
      this.stop();
      return;
    }
    this.isPaused = !this.isPaused;
    this.notifyListeners();
  }

  stop(): void {
    if (!this.isStopped) {
      this.isStopped = true;
      void this.finishRecording();
    }
  }

  private pollRecorder(): void {
    if (this.recorder.isRecording) {
      this.idlePollCount = 0;
      this.sampleProgress();
    } else if (!this.isPaused) {
      this.idlePollCount += 1;
      if (this.idlePollCount >= INTERRUPTION_POLL_COUNT) {
        this.stop();
      }
    }
  }

  private sampleProgress(): void {
    const { durationMillis, metering } = this.recorder.getStatus();
    // durationMillis resets to 0 on any stop, including the automatic one.
    this.durationMs = Math.max(this.durationMs, durationMillis);
    this.levels = [...this.levels, toLevel(metering ?? SILENCE_DBFS)];
    this.notifyListeners();
  }

  private handleStatus(status: RecordingStatus): void {
    this.fileUri = status.url ?? this.fileUri;
    if (status.isFinished || status.hasError) {
      this.stop();
    }
  }

  private async finishRecording(): Promise<void> {
    clearInterval(this.pollTimer);
    try {
      this.sampleProgress();
      await this.recorder.stop();
    } catch {
      // A recorder that failed or was released may still have written usable audio.
    }
    await releaseAudioSession();
    this.subscriptions.forEach((subscription) => subscription.remove());
    const { fileUri, durationMs, levels } = this;
    this.resolveResult?.(fileUri ? { fileUri, durationMs, levels } : null);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
