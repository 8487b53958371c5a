import { removeEmoji } from '../src/modules/generation/emoji.js';

export interface TranscriptSentence {
  /** Without hesitations and self-corrections. */
  spoken: string;
  /** Also without its leading filler words. */
  written: string;
}

const SENTENCE_SEGMENTER = new Intl.Segmenter('en', { granularity: 'sentence' });

const REMARK_PATTERN = /^(?:(?:Okay|Right), .*\bpost\b|Yeah, that's|Anyway, something)/;
const HESITATION_PATTERN = /^U[mh], |(?<=^So|^And), u[mh](?=,)|, (?:um|uh|like),|\S+, sorry, /g;
const LEADING_FILLER_PATTERN = /^(?:(?:So|And|Honestly|Basically|I mean|you know), )+/;
const HASHTAG_LINE_PATTERN = /^(?:#\p{L}+ ?)+/gmu;
const LIST_MARKER_PATTERN = /^(?:•|\d+\.) /gm;

const PLAIN_WORD_BY_WORD = new Map([
  ['additional', 'extra'],
  ['cancelled', 'left'],
  ['comprehensive', 'long'],
  ['considered', 'found'],
  ['convinced', 'sure'],
  ['document', 'thing'],
  ['drafted', 'ready'],
  ['eliminated', 'cut'],
  ['expensive', 'pricey'],
  ['filed', 'sent'],
  ['flagged', 'caught'],
  ['postponed', 'sat on'],
  ['primarily', 'mostly'],
  ['reassure', 'calm'],
]);

function splitSentences(text: string): string[] {
  return Array.from(SENTENCE_SEGMENTER.segment(text), ({ segment }) => segment.trim()).filter(
    Boolean,
  );
}

function capitalizeSentence(sentence: string): string {
  return sentence.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

export function parseTranscript(transcript: string): TranscriptSentence[] {
  const sentences = splitSentences(transcript);
  const ideaSentences = sentences.filter((sentence) => !REMARK_PATTERN.test(sentence));

  return (ideaSentences.length > 0 ? ideaSentences : sentences).map((sentence) => {
    const spoken = capitalizeSentence(sentence.replaceAll(HESITATION_PATTERN, ''));
    return { spoken, written: capitalizeSentence(spoken.replace(LEADING_FILLER_PATTERN, '')) };
  });
}

/** Returns a post's sentences, without what the settings added to them. */
export function parsePost(text: string, callToAction: string): string[] {
  const prose = removeEmoji(text)
    .replaceAll(HASHTAG_LINE_PATTERN, '')
    .replaceAll(LIST_MARKER_PATTERN, '');
  return splitSentences(prose).filter((sentence) => sentence !== callToAction);
}

export function simplifyWords(sentence: string): string {
  return sentence.replaceAll(/\p{L}+/gu, (word) => PLAIN_WORD_BY_WORD.get(word) ?? word);
}
