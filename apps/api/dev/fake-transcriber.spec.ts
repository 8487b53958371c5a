import { describe, expect, it } from 'vitest';

import { FakeTranscriber } from './fake-transcriber.js';
import { SAMPLE_IDEAS } from './sample-ideas.js';

const INPUT = {
  audio: { bytes: Buffer.alloc(1), extension: 'm4a', mimeType: 'audio/mp4' },
  language: 'auto',
  keywords: [],
};

describe('FakeTranscriber', () => {
  it('rotates through the sample ideas', async () => {
    // Given
    const transcriber = new FakeTranscriber(0);
    const expected = [...SAMPLE_IDEAS, ...SAMPLE_IDEAS].map(({ transcript }) => transcript);

    // When
    const transcripts = await Promise.all(
      expected.map(() => transcriber.transcribeAudio(INPUT, new AbortController().signal)),
    );

    // Then
    expect(transcripts).toEqual(expected);
  });

  it('stops waiting when the signal aborts', async () => {
    await expect(
      new FakeTranscriber(3_600_000).transcribeAudio(INPUT, AbortSignal.abort()),
    ).rejects.toThrow('aborted');
  });
});
