import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppStateChange } from '@/shared/hooks/use-app-state-change';

import { activateAudioSession } from './audio-session';

const UPDATE_INTERVAL_MS = 100;

interface Playback {
  isPlaying: boolean;
  positionMs: number;
  togglePlayback: () => Promise<void>;
}

export function usePlayback(fileUri: string): Playback {
  const player = useAudioPlayer(fileUri, { updateInterval: UPDATE_INTERVAL_MS });
  const { playing, currentTime, didJustFinish } = useAudioPlayerStatus(player);
  const isFocused = useIsFocused();

  useEffect(() => {
    // A finished player stays at the end, and a covered screen stays mounted.
    if (didJustFinish || !isFocused) {
      player.pause();
      void player.seekTo(0);
    }
  }, [didJustFinish, isFocused, player]);

  // Both platforms would resume playback when the app returns to the foreground.
  useAppStateChange(() => player.pause());

  async function togglePlayback(): Promise<void> {
    if (playing) {
      player.pause();
    } else {
      await activateAudioSession('playback').then(
        () => player.play(),
        () => player.pause(),
      );
    }
  }

  return { isPlaying: playing, positionMs: currentTime * 1000, togglePlayback };
}
