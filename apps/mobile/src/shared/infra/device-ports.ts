import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppDependencies } from '@/core/app-dependencies';

import { deviceAudioFileStore } from './device-audio-file-store';
import { deviceFileExporter } from './device-file-exporter';
import { deviceLinkOpener } from './device-link-opener';

/** The ports that a phone provides to both entry points. */
export const devicePorts: Omit<AppDependencies, 'apiUrl' | 'billing'> = {
  audioFileStore: deviceAudioFileStore,
  fileExporter: deviceFileExporter,
  linkOpener: deviceLinkOpener,
  storage: AsyncStorage,
};
