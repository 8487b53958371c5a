import { SharedObject, useReleasingSharedObject } from 'expo';
import type { AudioMode, RecordingOptions } from 'expo-audio';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { AndroidRecorder } from './android-recorder';
import type { FakeRecorder } from './audio-recorder';
import { device } from './device';
import { IosRecorder } from './ios-recorder';

class FakePlayer extends SharedObject<{ playbackStatusUpdate(): void }> {
  status = { playing: false, currentTime: 0, didJustFinish: false };
  private readonly uri: string;

  constructor(uri: string) {
    super();
    this.uri = uri;
  }

  readonly subscribe = (listener: () => void) => {
    const subscription = this.addListener('playbackStatusUpdate', listener);
    return () => subscription.remove();
  };

  /** A finished player stays at the end, where play() has no effect. */
  play() {
    this.updateStatus({ playing: device.isAudioActive && !this.status.didJustFinish });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime: number) {
    this.updateStatus({ currentTime, didJustFinish: false });
  }

  finishPlayback() {
    this.updateStatus({ playing: false, didJustFinish: true });
  }

  override release() {
    device.playingUri = null;
  }

  private updateStatus(changes: Partial<FakePlayer['status']>) {
    this.status = { ...this.status, ...changes };
    device.playingUri = this.status.playing ? this.uri : null;
    this.emit('playbackStatusUpdate');
  }
}

/** Every native object that the app has created, oldest first. */
export const recorders: FakeRecorder[] = [];
export const players: FakePlayer[] = [];

export function isMicrophoneOn() {
  return recorders.some((recorder) => recorder.isRecording);
}

export function getActiveRecorder() {
  const recorder = recorders.find(({ isRecording }) => isRecording);
  if (!recorder) {
    throw new Error('no recorder is recording');
  }
  return recorder;
}

// The exports below replace those of expo-audio.

export const { RecordingPresets } = jest.requireActual('expo-audio/build/RecordingConstants');

export function useAudioRecorder(options: RecordingOptions) {
  return useReleasingSharedObject(() => {
    const recorder = new (Platform.OS === 'ios' ? IosRecorder : AndroidRecorder)(options);
    recorders.push(recorder);
    return recorder;
  }, [JSON.stringify(options)]);
}

export function useAudioPlayer(uri: string) {
  return useReleasingSharedObject(() => {
    const player = new FakePlayer(uri);
    players.push(player);
    return player;
  }, [uri]);
}

export function useAudioPlayerStatus(player: FakePlayer) {
  return useSyncExternalStore(player.subscribe, () => player.status);
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  if (Platform.OS === 'ios' && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('playsInSilentMode == false and allowsRecording == true cannot be set on iOS');
  }
  device.audioMode = mode;
}

export async function setIsAudioActiveAsync(isActive: boolean) {
  device.isAudioActive = isActive;
}

export async function getRecordingPermissionsAsync() {
  return { granted: device.isMicrophoneAllowed };
}

export function requestRecordingPermissionsAsync() {
  device.permissionRequestCount += 1;
  return getRecordingPermissionsAsync();
}
