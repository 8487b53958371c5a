// Speech models learned these from video subtitles, and return them for audio without speech.
const SILENCE_PHRASES = [
  'Thanks for watching',
  'Thank you for watching',
  'Thank you',
  'you',
  'Subtitles by the Amara.org community',
  'Gracias por ver el video',
  'ご視聴ありがとうございました',
  '시청해주셔서 감사합니다',
  '谢谢观看',
  'Продолжение следует',
];

/** Keeps only letters and digits, without case or accents. */
function toComparableText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

/** True when `transcript` holds nothing but silence phrases and echoes of the `keywords` hint. */
export function isSilenceTranscript(transcript: string, keywords: string[]): boolean {
  const phrasesLongestFirst = [...SILENCE_PHRASES, ...keywords]
    .map(toComparableText)
    .toSorted((first, second) => second.length - first.length);

  let remainingText = toComparableText(transcript);
  for (const phrase of phrasesLongestFirst) {
    remainingText = remainingText.replaceAll(phrase, '');
  }
  return remainingText === '';
}
