import { readNumberWords } from './number-words.js';

// Digits in any script, with decimal or group separators: 3.5, 1,200, 1 200, ٤٠.
const DIGITS = String.raw`(?<digits>\p{Nd}+(?:[.,'’٫٬]\p{Nd}+|\p{Zs}\p{Nd}{3}(?!\p{Nd}))*)(?::00)?`;
const SUFFIX = String.raw`(?:\p{Zs}?[%％٪]| ?(?<scale>k|m|bn?|thousand|grand|million|billion)\b)?`;

const SOURCE_NUMBER_PATTERN = new RegExp(`${DIGITS}${SUFFIX}`, 'giu');
// In a post, digits within a name (B2B, v2.5) or after `#` state no quantity.
const POST_NUMBER_PATTERN = new RegExp(
  String.raw`\p{Sc}?(?<![a-z#@_]|\p{Nd}[.,]?)${DIGITS}${SUFFIX}`,
  'giu',
);
// "1.", "2)", "Step 3:" or a keycap emoji, at the start of a line or after its emoji.
const LIST_NUMBER_PATTERN =
  /^[^\p{L}\p{N}\p{Sc}\n]*(?:\p{Nd}{1,2}[.)/:、．]|\d\uFE0F?\u20E3|\p{L}+ \p{Nd}{1,2}:)(?!\p{Nd})/gmu;
const BULLET_PATTERN = /^[•-] /gm;

const MULTIPLIER_BY_SCALE: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  grand: 1e3,
  m: 1e6,
  million: 1e6,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
};

const ASCII_DIGIT_BY_DIGIT = new Map(
  Intl.supportedValuesOf('numberingSystem').flatMap((numberingSystem) => {
    const formatter = new Intl.NumberFormat('en', { numberingSystem });
    return Array.from({ length: 10 }, (_, digit): [string, string] => [
      formatter.format(digit),
      `${digit}`,
    ]);
  }),
);

function toAsciiDigits(text: string): string {
  return text.replaceAll(/\p{Nd}/gu, (digit) => ASCII_DIGIT_BY_DIGIT.get(digit) ?? digit);
}

/** "1,200" and "1.200,00" both give "1200". */
function removeSeparators(digits: string): string {
  return digits.replace(/[.,]00?$/, '').replaceAll(/\D/g, '');
}

/** The digit strings that one written number can stand for: "1.5k" gives 15 and 1500. */
function listReadings({ groups }: RegExpExecArray): string[] {
  const digits = toAsciiDigits(groups?.digits ?? '');
  // A space may separate two numbers instead of two groups: "in 2024 300 people".
  const readings = [digits, ...digits.split(/\p{Zs}(?!0)/u)].map(removeSeparators);

  const multiplier = MULTIPLIER_BY_SCALE[groups?.scale?.toLowerCase() ?? ''];
  if (multiplier) {
    readings.push(`${Math.round(Number.parseFloat(digits.replace(',', '.')) * multiplier)}`);
  }
  return readings;
}

function omitKnownNumbers(numbers: RegExpExecArray[], knownReadings: string[]): RegExpExecArray[] {
  const knownReadingSet = new Set(knownReadings);
  return numbers.filter(
    (number) => !listReadings(number).some((reading) => knownReadingSet.has(reading)),
  );
}

/** Returns the numbers of `body` that `sourceText` has in neither digits nor words. */
export function findUnverifiedNumbers(body: string, sourceText: string): string[] {
  const knownReadings = [...sourceText.matchAll(SOURCE_NUMBER_PATTERN)].flatMap(listReadings);
  // "3 lessons" above three items counts the post's own list.
  const listMarkers = body.match(LIST_NUMBER_PATTERN) ?? body.match(BULLET_PATTERN);
  if (listMarkers) {
    knownReadings.push(`${listMarkers.length}`);
  }

  const numbers = [...body.replaceAll(LIST_NUMBER_PATTERN, '').matchAll(POST_NUMBER_PATTERN)];
  const remainingNumbers = omitKnownNumbers(numbers, knownReadings);
  // Reading number words is the slowest check, and most posts do not need it.
  if (remainingNumbers.length === 0) {
    return [];
  }
  return omitKnownNumbers(remainingNumbers, readNumberWords(sourceText)).map(([text]) => text);
}
