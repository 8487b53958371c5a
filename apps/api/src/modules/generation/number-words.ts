// oxfmt-ignore
const VALUE_BY_WORD = new Map(Object.entries({
  zero: 0, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9,
  ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
  seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50,
  sixty: 60, seventy: 70, eighty: 80, ninety: 90,
  hundred: 100, thousand: 1e3, grand: 1e3, million: 1e6, billion: 1e9,
  first: 1, second: 2, third: 3, fifth: 5, eighth: 8, ninth: 9, twelfth: 12,
  once: 1, twice: 2, couple: 2, double: 2, doubled: 2, triple: 3, tripled: 3,
  dozen: 12, half: 50, halved: 50,
}));

function getWordValue(word: string): number | undefined {
  const cardinal = word.replace(/ieth$/, 'y').replace(/th$/, '');
  return VALUE_BY_WORD.get(word) ?? VALUE_BY_WORD.get(cardinal);
}

/**
 * Returns the digits of every number that the English words in `text` could mean. It over-reads on
 * purpose: "twenty twenty four" gives 2024, and also 20, 24 and 4.
 */
export function readNumberWords(text: string): string[] {
  const words = text
    .toLowerCase()
    .replaceAll('half a million', 'five hundred thousand')
    .replaceAll('and a half', 'point five')
    .split(/[^a-z]+/)
    .filter((word) => word !== 'and');

  const readings: string[] = [];
  // For "nineteen eighty-four" and "two point five": the digits of the groups already spoken.
  let leadingDigits = '';
  let thousands = 0;
  let units = 0;

  for (const word of words) {
    const value = getWordValue(word);
    if (value === undefined) {
      leadingDigits = word === 'point' ? `${thousands + units}` : '';
      thousands = 0;
      units = 0;
      continue;
    }

    if (value >= 1000) {
      thousands += (units || 1) * value;
      units = 0;
    } else if (value === 100) {
      units = (units || 1) * value;
    } else if (units % (value < 10 ? 10 : 100) === 0) {
      units += value;
    } else {
      leadingDigits += `${thousands + units}`;
      thousands = 0;
      units = value;
    }
    readings.push(
      `${value}`,
      `${units}`,
      `${thousands + units}`,
      `${leadingDigits}${thousands + units}`,
    );
  }
  return readings;
}
