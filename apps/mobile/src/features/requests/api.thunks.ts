import type { AsyncAppThunk } from '@/bootstrap/store.types';
import { AUTO_LANGUAGE } from '@/features/post-settings/languages';
import { CHARACTER_LIMITS } from '@/features/posts/character-count';
import { toRequestProfile } from '@/features/writing-profile/writing-profile.model';
import { selectWritingProfile } from '@/features/writing-profile/writing-profile.slice';
import type { GenerateRequest, GenerateResponse } from '@/shared/api/schema.generated';

type GenerationInput = Omit<GenerateRequest, 'charLimit' | 'writingProfile'>;

/** Returns an empty string for silence. */
export function fetchTranscript(fileUri: string, signal: AbortSignal): AsyncAppThunk<string> {
  return async (_dispatch, getState, { apiClient, audioFileStore }) => {
    const { keywords, spokenLanguage } = selectWritingProfile(getState());
    const language = spokenLanguage === AUTO_LANGUAGE ? undefined : spokenLanguage;
    const audio = await audioFileStore.openFile(fileUri);
    const { text } = await apiClient.transcribeAudio({ audio, keywords, language }, signal);
    return text.trim();
  };
}

export function fetchGeneration(
  input: GenerationInput,
  signal: AbortSignal,
): AsyncAppThunk<GenerateResponse> {
  return (_dispatch, getState, { apiClient }) => {
    const charLimit = CHARACTER_LIMITS[input.settings.platform];
    const writingProfile = toRequestProfile(selectWritingProfile(getState()));
    return apiClient.generatePost({ ...input, charLimit, writingProfile }, signal);
  };
}
