import type { AudioMode, RecordingOptions } from 'expo-audio';

interface DeviceState {
  // Conditions that a test sets.
  connectionType: 'wifi' | 'none' | 'unknown';
  isMicrophoneAllowed: boolean;
  /** Another app holds the microphone, so a capture cannot start. */
  isMicrophoneBusy: boolean;
  recorderStartDelayMs: number;
  canOpenUrl: boolean;
  canOpenBrowser: boolean;
  canShare: boolean;
  canWriteClipboard: boolean;

  // Effects that a test reads.
  audioMode: Partial<AudioMode>;
  isAudioActive: boolean;
  browserUrls: string[];
  clipboardText: string;
  haptics: string[];
  keepAwakeCount: number;
  openedUrls: string[];
  permissionRequestCount: number;
  playingUri: string | null;
  recordingOptions: RecordingOptions | null;
  settingsOpenCount: number;
  sharedFileUris: string[];
  sharedMessages: (string | undefined)[];
}

function createDeviceState(): DeviceState {
  return {
    connectionType: 'wifi',
    isMicrophoneAllowed: true,
    isMicrophoneBusy: false,
    recorderStartDelayMs: 0,
    canOpenUrl: true,
    canOpenBrowser: true,
    canShare: true,
    canWriteClipboard: true,
    audioMode: {},
    isAudioActive: true,
    browserUrls: [],
    clipboardText: '',
    haptics: [],
    keepAwakeCount: 0,
    openedUrls: [],
    permissionRequestCount: 0,
    playingUri: null,
    recordingOptions: null,
    settingsOpenCount: 0,
    sharedFileUris: [],
    sharedMessages: [],
  };
}

/** The phone's state, shared by the fakes of every device library. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}
