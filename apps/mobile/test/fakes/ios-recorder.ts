import { FakeRecorder } from './audio-recorder';
import { device } from './device';

/** Follows expo-audio's ios/AudioRecorder.swift. */
export class IosRecorder extends FakeRecorder {
  private hasFailedToStart = false;

  /** After a failure to start this is false, while getStatus().isRecording is true. */
  override get isRecording() {
    return this.state === 'recording' && !this.hasFailedToStart;
  }

  record({ forDuration }: { forDuration?: number } = {}) {
    this.assertNotReleased();
    if (forDuration === undefined && !device.audioMode.allowsRecording) {
      throw new Error('Recording not allowed on iOS');
    }
    if (forDuration !== undefined || this.state === 'prepared' || this.state === 'paused') {
      this.hasFailedToStart = device.isMicrophoneBusy;
      this.startCapture(forDuration);
    }
  }

  async stop() {
    this.assertNotReleased();
    if (this.state === 'recording' || this.state === 'paused') {
      this.finishFile();
    }
  }

  /** The recorder prepares again, so `uri` names a new and empty file. */
  crashMediaService() {
    this.writeAudio();
    this.prepareFile();
    this.emitStatus({ hasError: false, url: null, mediaServicesDidReset: true });
  }

  override release() {
    if (this.state === 'recording') {
      this.writeAudio();
    }
    super.release();
  }
}
