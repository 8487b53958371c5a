import { type OpenAI, toFile } from 'openai';
import { z } from 'zod';

import { toProviderError } from '../../platform/provider/openai-client.js';
import type { Transcriber, TranscriberInput } from './transcriber.port.js';

// Languages that the provider lists under another code than their BCP-47 subtag.
const PROVIDER_CODE_BY_SUBTAG: Record<string, string> = { fil: 'tl', nb: 'no', yue: 'zh' };

const transcriptionSchema = z.object({ text: z.string() });

/** The provider takes ISO 639-1 codes only; it detects any other language without a hint. */
function toLanguageHints(language: string): string[] | undefined {
  if (language === 'auto') {
    return undefined;
  }

  const subtag = new Intl.Locale(language).language;
  const code = PROVIDER_CODE_BY_SUBTAG[subtag] ?? subtag;
  return code.length === 2 ? [code] : undefined;
}

export class OpenAiTranscriber implements Transcriber {
  constructor(
    private readonly client: OpenAI,
    private readonly model: string,
  ) {}

  async transcribeAudio(
    { audio, language, keywords }: TranscriberInput,
    signal: AbortSignal,
  ): Promise<string> {
    try {
      const transcription = await this.client.audio.transcriptions.create(
        {
          model: this.model,
          file: await toFile(audio.bytes, `audio.${audio.extension}`, { type: audio.mimeType }),
          languages: toLanguageHints(language),
          keywords,
          // Turns on voice detection, which reduces text invented during pauses.
          chunking_strategy: 'auto',
          response_format: 'json',
        },
        { signal },
      );
      return transcriptionSchema.parse(transcription).text;
    } catch (error) {
      throw toProviderError(error);
    }
  }
}
