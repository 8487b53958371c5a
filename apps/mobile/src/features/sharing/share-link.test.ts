import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assert-property';
import { createShareLink } from './share-link';

describe('createShareLink', () => {
  it.each([
    ['linkedin', 'https://www.linkedin.com/feed/?shareActive=true&text=C%2B%2B%20%26%0A%23go'],
    ['x', 'https://x.com/intent/tweet?text=C%2B%2B%20%26%0A%23go'],
  ] as const)('percent-encodes the text for %s, spaces included', (platform, link) => {
    expect(createShareLink(platform, 'C++ &\n#go')).toBe(link);
  });

  it('decodes to any text, even one that was cut inside a surrogate pair', async () => {
    const cutText = fc.string({ unit: 'binary' }).map((text) => text.slice(0, -1));

    await assertProperty(
      fc.asyncProperty(cutText, (text) => {
        const [, encodedText = ''] = createShareLink('x', text).split(/text=|[&#]/);

        expect(decodeURIComponent(encodedText)).toBe(text.toWellFormed());
      }),
    );
  });
});
