import { setTimeout as delay } from 'node:timers/promises';

import { formatPost } from '../src/modules/generation/post-draft.js';
import type {
  DraftInput,
  PostDraft,
  PostGenerator,
} from '../src/modules/generation/post-generator.port.js';
import { getLengthTarget } from '../src/modules/generation/post-length.js';
import { buildDraft } from './fake-post-layout.js';
import {
  parsePost,
  parseTranscript,
  simplifyWords,
  type TranscriptSentence,
} from './fake-sentences.js';
import { findPostExtras, type PostExtras } from './sample-ideas.js';

const SHORTER_LENGTH_RATIO = 0.6;

interface Idea extends PostExtras {
  sentences: TranscriptSentence[];
}

/** Returns the transcript sentence that `sentence` rewords, or undefined if the user wrote it. */
function findOrigin(
  sentence: string,
  { sentences, openings }: Idea,
): TranscriptSentence | undefined {
  return sentences.find(({ spoken, written }) => {
    const wordings = openings.includes(written) ? [spoken, ...openings] : [spoken, written];
    return wordings.map(simplifyWords).includes(simplifyWords(sentence));
  });
}

/** Uses the idea's next prepared opening or, for other text, leads with the closing sentence. */
function changeOpening(sentences: string[], idea: Idea): string[] {
  const { openings } = idea;
  const [opening = '', ...rest] = sentences;
  const nextOpening = openings[(openings.indexOf(opening) + 1) % openings.length];
  if (nextOpening && findOrigin(opening, idea)?.written === openings[0]) {
    return [nextOpening, ...rest];
  }
  if (rest.length > 0) {
    return [...sentences.slice(-1), ...sentences.slice(0, -1)];
  }
  // A single sentence alternates between quoted and unquoted.
  return [/^“(.*)”$/.exec(opening)?.[1] ?? `“${opening}”`];
}

function applyInstruction(sentences: string[], instruction: string, idea: Idea): string[] {
  if (/plainer/i.test(instruction)) {
    return sentences.map(simplifyWords);
  }
  if (/closer/i.test(instruction)) {
    return sentences.map((sentence) => findOrigin(sentence, idea)?.spoken ?? sentence);
  }
  // "Shorter" keeps the wording and lowers the length in composeDraft.
  return /shorter/i.test(instruction) ? sentences : changeOpening(sentences, idea);
}

function selectSentences(currentSentences: string[], instruction: string, idea: Idea): string[] {
  const [opening] = currentSentences;
  const writtenSentences = idea.sentences.map(({ written }) => written);
  if (instruction) {
    return applyInstruction(opening ? currentSentences : writtenSentences, instruction, idea);
  }
  if (!opening) {
    return writtenSentences;
  }
  if (currentSentences.some((sentence) => !findOrigin(sentence, idea))) {
    return changeOpening(currentSentences, idea);
  }

  // Without edits, a fresh take starts from the transcript, so a longer setting restores sentences.
  const writtenOpening = findOrigin(opening, idea)?.written;
  const rest = writtenSentences.filter((sentence) => sentence !== writtenOpening);
  return changeOpening([opening, ...rest], idea);
}

/** Drops unedited sentences from the end while `isTooLong`: the closing last, the opening never. */
function trimSentences(
  sentences: string[],
  idea: Idea,
  isTooLong: (candidate: string[]) => boolean,
): string[] {
  const rest = sentences.slice(1);
  const droppableSentences = [...rest.slice(0, -1).toReversed(), ...rest.slice(-1)].filter(
    (sentence) => findOrigin(sentence, idea),
  );

  let keptSentences = sentences;
  for (const sentence of droppableSentences) {
    if (!isTooLong(keptSentences)) {
      break;
    }
    keptSentences = keptSentences.toSpliced(keptSentences.lastIndexOf(sentence), 1);
  }
  return keptSentences;
}

function composeDraft({ request, rejection }: DraftInput): PostDraft {
  const { transcript, settings, charLimit, instruction = '', currentText = '' } = request;
  const idea = { ...findPostExtras(transcript), sentences: parseTranscript(transcript) };

  let sentences = selectSentences(parsePost(currentText, idea.callToAction), instruction, idea);
  if (rejection?.violations.some(({ type }) => type === 'unchanged')) {
    sentences = changeOpening(sentences, idea);
  }

  const lengthTarget = getLengthTarget(settings, charLimit);
  const maxLength = /shorter/i.test(instruction)
    ? (currentText.length || lengthTarget) * SHORTER_LENGTH_RATIO
    : lengthTarget;
  const isTooLong = (candidate: string[]): boolean =>
    formatPost(buildDraft(candidate, settings, idea)).length > maxLength;

  return buildDraft(trimSentences(sentences, idea, isTooLong), settings, idea);
}

/** Writes a post by cleaning, selecting and arranging the sentences that it receives. */
export class FakePostGenerator implements PostGenerator {
  constructor(private readonly latencyMs: number) {}

  async generateDraft(input: DraftInput, signal: AbortSignal): Promise<PostDraft> {
    await delay(this.latencyMs, undefined, { signal });
    return composeDraft(input);
  }
}
