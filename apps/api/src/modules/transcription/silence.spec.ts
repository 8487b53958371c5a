import { describe, expect, it } from 'vitest';

import { isSilenceTranscript } from './silence.js';

const SILENCE_TRANSCRIPTS = [
  'Thanks for watching!',
  'Thank you for watching.',
  'Thank you.',
  'you',
  'Subtitles by the Amara.org community',
  '¡Gracias por ver el vídeo!',
  'ご視聴ありがとうございました。',
  '시청해주셔서 감사합니다.',
  '谢谢观看',
  'Продолжение следует...',
];
const KEYWORDS = ['Zentrik', 'ARR', 'Kubeflow'];

describe('isSilenceTranscript', () => {
  it.each(['', ' \n', '...', '。！', '♪ ♪'])('treats the wordless %j as silence', (transcript) => {
    expect(isSilenceTranscript(transcript, [])).toBe(true);
  });

  it.each(SILENCE_TRANSCRIPTS)('treats %j as silence', (transcript) => {
    expect(isSilenceTranscript(transcript, [])).toBe(true);
  });

  it.each(SILENCE_TRANSCRIPTS)('treats a repeated %j as silence', (transcript) => {
    expect(isSilenceTranscript(`${transcript} ${transcript}\n${transcript}`, [])).toBe(true);
  });

  it.each(['Stop ending your demos with thanks for watching', 'Thank you, Maria', '42', '值得'])(
    'treats %j as speech',
    (transcript) => {
      expect(isSilenceTranscript(transcript, [])).toBe(false);
    },
  );

  it('treats an echo of the keywords as silence', () => {
    expect(isSilenceTranscript('ARR, Kubeflow, ARR', KEYWORDS)).toBe(true);
  });

  it('treats a sentence that uses the keywords as speech', () => {
    expect(isSilenceTranscript('Zentrik doubled its ARR', KEYWORDS)).toBe(false);
  });
});
