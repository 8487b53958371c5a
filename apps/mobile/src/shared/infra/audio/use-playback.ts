import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { setAudioMode } from './audio-mode';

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

  async function togglePlayback(): Promise<void> {
    if (playing) {
      player.pause();
    } else {
      await setAudioMode('playback');
      player.play();
    }
  }

  return { isPlaying: playing, positionMs: currentTime * 1000, togglePlayback };
}
