import { describe, expect, it } from 'vitest';

import { readFixture } from '../../../test/support/requests.js';
import { M4aInspector } from './m4a-inspector.js';

describe('M4aInspector', () => {
  const inspector = new M4aInspector();

  it.each(['speech.m4a', 'android-brand.m4a', 'silence-330s.m4a'])(
    'accepts %s',
    async (fileName) => {
      await expect(inspector.inspectAudio(readFixture(fileName))).resolves.toMatchObject({
        extension: 'm4a',
      });
    },
  );

  it('names the duration of audio that is too long', async () => {
    await expect(inspector.inspectAudio(readFixture('silence-331s.m4a'))).rejects.toThrow(
      'audio duration 331 s exceeds 330 s',
    );
  });

  it.each([
    ['text', Buffer.from('This is not audio.')],
    ['WebM', readFixture('speech.webm')],
    ['a video', readFixture('video.mp4')],
    ['an m4a cut off before its index', readFixture('speech.m4a').subarray(0, 10_000)],
    ['an m4a cut off after its index', readFixture('android-brand.m4a').subarray(0, 2000)],
  ])('rejects %s', async (_name, bytes) => {
    await expect(inspector.inspectAudio(bytes)).rejects.toMatchObject({ status: 415 });
  });
});
