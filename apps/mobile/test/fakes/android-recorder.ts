import { FakeRecorder } from './audio-recorder';
import { device } from './device';

/** MediaRecorder.stop() fails when the encoder has not received any audio yet. */
const MIN_ENCODED_DURATION_MS = 300;

/** Follows expo-audio's AudioRecorder.kt. */
export class AndroidRecorder extends FakeRecorder {
  override async prepareToRecordAsync() {
    if (this.state !== 'idle') {
      throw new Error('AudioRecorder has already been prepared');
    }
    await super.prepareToRecordAsync();
  }

  record({ forDuration }: { forDuration?: number } = {}) {
    this.assertNotReleased();
    if (this.state === 'idle') {
      return;
    }
    if (device.isMicrophoneBusy) {
      throw new Error('MediaRecorder start failed');
    }
    this.startCapture(forDuration);
  }

  /** Always resolves and emits the event, even when MediaRecorder fails or is not running. */
  async stop() {
    this.assertNotReleased();
    if (this.state === 'idle') {
      this.emitStatus({ hasError: false, url: this.uri });
    } else if (this.getDurationMs() < MIN_ENCODED_DURATION_MS) {
      this.resetState();
      this.emitStatus({ hasError: true, url: null });
    } else {
      this.finishFile();
    }
  }

  /** The recorder is not reset until stop(). */
  crashMediaService() {
    this.emitStatus({ hasError: true, url: null });
  }
}
