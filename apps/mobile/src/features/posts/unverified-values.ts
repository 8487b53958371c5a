const NUMBER_PATTERN = /\p{Nd}+(?:[.,]\p{Nd}+)*/gu;
/** A number with at most a currency and a unit, as opposed to a URL or a handle. */
const QUANTITY_PATTERN = /^[^\p{L}@]*\p{Nd}[^./]*$/u;

function findNumbers(text: string): string[] {
  return (text.match(NUMBER_PATTERN) ?? []).map((number) => number.replace(/[.,]/g, ''));
}

/** Returns the values that `text` still has. "40%" is also found in "40 percent", not in "140%". */
export function findRemainingValues(values: string[], text: string): string[] {
  return values.filter((value) => {
    if (!QUANTITY_PATTERN.test(value)) {
      return text.toLowerCase().includes(value.toLowerCase());
    }
    const textNumbers = findNumbers(text);
    return findNumbers(value).every((number) => textNumbers.includes(number));
  });
}
