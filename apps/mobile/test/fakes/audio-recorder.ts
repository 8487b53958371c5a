import { randomUUID } from 'node:crypto';

import { SharedObject } from 'expo';
import type { RecordingOptions, RecordingStatus } from 'expo-audio';

import { getAudioUri, writeFile } from './cache-directory';
import { device } from './device';

const SPEECH_LEVEL_DBFS = -31.5;

type RecorderEvents = { recordingStatusUpdate(status: Partial<RecordingStatus>): void };

/**
 * What AudioRecorder.swift and AudioRecorder.kt have in common. The file is empty until the
 * recorder stops, and then holds text such as "10 s of audio".
 */
export abstract class FakeRecorder extends SharedObject<RecorderEvents> {
  uri = '';

  protected state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  private readonly options: RecordingOptions;
  private isPausedBySystem = false;
  private isReleased = false;
  private limitMs: number | null = null;
  private limitTimer: ReturnType<typeof setTimeout> | undefined;
  private recordedMs = 0;
  private startedAtMs = 0;

  constructor(options: RecordingOptions) {
    super();
    this.options = options;
  }

  abstract record(options?: { forDuration?: number }): void;
  abstract stop(): Promise<void>;
  /** The OS's media process dies. */
  abstract crashMediaService(): void;

  get isRecording() {
    return this.state === 'recording';
  }

  async prepareToRecordAsync() {
    this.assertNotReleased();
    if (device.recorderStartDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, device.recorderStartDelayMs));
    }
    this.prepareFile();
  }

  pause() {
    this.isPausedBySystem = false;
    if (this.state === 'recording') {
      clearTimeout(this.limitTimer);
      this.recordedMs = this.getDurationMs();
      this.state = 'paused';
    }
  }

  getStatus() {
    this.assertNotReleased();
    const isRecording = this.state === 'recording';
    const metering = isRecording && this.options.isMeteringEnabled ? SPEECH_LEVEL_DBFS : undefined;
    return { isRecording, durationMillis: this.getDurationMs(), metering };
  }

  override release() {
    this.resetState();
    this.isReleased = true;
  }

  /** Emits no event. Both platforms do this in the background, and iOS also for a call. */
  pauseForSystem() {
    if (this.state === 'recording') {
      this.pause();
      this.isPausedBySystem = true;
    }
  }

  resumeAfterSystemPause() {
    if (this.isPausedBySystem && this.state === 'paused') {
      this.record();
    }
  }

  protected assertNotReleased() {
    if (this.isReleased) {
      throw new Error('Cannot use shared object that was already released');
    }
  }

  protected prepareFile() {
    this.resetState();
    this.uri = getAudioUri(`recording-${randomUUID()}${this.options.extension}`);
    writeFile(this.uri, '');
    this.state = 'prepared';
    device.recordingOptions = this.options;
  }

  /** A resume without `forDuration` keeps the limit, which excludes pauses. */
  protected startCapture(forDuration?: number) {
    this.limitMs = forDuration === undefined ? this.limitMs : forDuration * 1000;
    this.startedAtMs = Date.now();
    this.state = 'recording';
    if (this.limitMs !== null) {
      this.limitTimer = setTimeout(() => this.finishFile(), this.limitMs - this.recordedMs);
    }
  }

  protected writeAudio() {
    writeFile(this.uri, `${Math.round(this.getDurationMs() / 1000)} s of audio`);
  }

  protected finishFile() {
    this.writeAudio();
    this.resetState();
    this.emitStatus({ hasError: false, url: this.uri });
  }

  protected resetState() {
    clearTimeout(this.limitTimer);
    this.limitMs = null;
    this.recordedMs = 0;
    this.state = 'idle';
  }

  protected getDurationMs() {
    return this.recordedMs + (this.state === 'recording' ? Date.now() - this.startedAtMs : 0);
  }

  /** The event arrives after the call that caused it has resolved. */
  protected emitStatus(status: Partial<RecordingStatus>) {
    setTimeout(() => this.emit('recordingStatusUpdate', { isFinished: true, ...status }));
  }
}
