const NUMBER_PATTERN = /\p{Nd}+(?:[.,]\p{Nd}+)*/gu;
const THOUSANDS_SEPARATOR_PATTERN = /[.,](?=\p{Nd}{3}(?!\p{Nd}))/gu;
/** A number with at most a currency and a unit, as opposed to a URL or a handle. */
const QUANTITY_PATTERN = /^[^\p{L}@]*\p{Nd}[^./]*$/u;

function findNumbers(text: string): string[] {
  return (text.match(NUMBER_PATTERN) ?? []).map((number) =>
    number.replace(THOUSANDS_SEPARATOR_PATTERN, '').replaceAll(',', '.'),
  );
}

/** Whether `text` has the URL or handle, and not just a longer one: "acme.com" for "acme.co". */
function hasAddress(text: string, address: string): boolean {
  const escapedAddress = address.replace(/\W/g, '\\$&');
  return new RegExp(`(?<!\\w)${escapedAddress}(?!\\w)`, 'i').test(text);
}

/** Returns the values that `text` still has. "40%" is also found in "40 percent", not in "140%". */
export function findRemainingValues(values: string[], text: string): string[] {
  return values.filter((value) => {
    if (!QUANTITY_PATTERN.test(value)) {
      return hasAddress(text, value);
    }
    const textNumbers = findNumbers(text);
    return findNumbers(value).every((number) => textNumbers.includes(number));
  });
}
