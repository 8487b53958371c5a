import twitterText from 'twitter-text';

import { findUnverifiedNumbers } from './unverified-numbers.js';

const HANDLE_OR_EMAIL_PATTERN = /(?:\b\w[\w.+-]*)?@\d*[a-z_]\w*(?:[.-]\w+)*/gi;

/** Gives "acme dot com slash jobs" and "https://acme.com/jobs" the same form. */
function toComparableAddress(text: string): string {
  return text
    .toLowerCase()
    .replaceAll(/https?:\/\/|\b(?:www|dot|slash|dash|hyphen|underscore)\b/g, '')
    .replaceAll(/\bat\b/g, '@')
    .replaceAll(/[^\p{L}\p{N}@]/gu, '');
}

function omitKnownAddresses(addresses: string[], sourceText: string): string[] {
  // Most posts have no address, and do not need the whole source text converted.
  if (addresses.length === 0) {
    return [];
  }
  const comparableSource = toComparableAddress(sourceText);
  return addresses.filter((address) => !comparableSource.includes(toComparableAddress(address)));
}

/** Returns the numbers, URLs and @handles in `body`, as written there, that `sourceText` lacks. */
export function findUnverifiedValues(body: string, sourceText: string): string[] {
  const addresses = [
    ...twitterText.extractUrls(body),
    ...(body.match(HANDLE_OR_EMAIL_PATTERN) ?? []),
  ];
  const unverifiedAddresses = omitKnownAddresses(addresses, sourceText);

  // Longest first, so that removing "acme.com" does not leave the "/2024" of a longer URL.
  const prose = addresses
    .toSorted((first, second) => second.length - first.length)
    .reduce((text, address) => text.replaceAll(address, '\n'), body);

  return [...new Set([...findUnverifiedNumbers(prose, sourceText), ...unverifiedAddresses])];
}
