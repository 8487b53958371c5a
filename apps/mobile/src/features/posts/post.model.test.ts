import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assert-property';
import { buildPost } from '../../../test/fixtures/build-post';
import {
  addVersion,
  applyEdit,
  dismissUnverifiedValue,
  type Post,
  switchVersion,
} from './post.model';

function buildPostAtVersion(version: number) {
  let post = buildPost();
  while (post.version < version) {
    post = addVersion(post, post.settings, { text: `Text ${post.version + 1}` });
  }
  return post;
}

function restoreVersion(post: Post, versionNumber: number) {
  const previous = post.previousVersions.find(({ version }) => version === versionNumber);
  return switchVersion(post, previous ?? post);
}

function getAllTexts(post: Post) {
  return [post, ...post.previousVersions].map(({ text }) => text).sort();
}

describe('applyEdit', () => {
  it('keeps a draft a draft when the text is the same', () => {
    const post = buildPost();

    expect(applyEdit(post, post.text).status).toBe('draft');
  });
});

describe('addVersion', () => {
  it('keeps the last 10 replaced versions, most recent first', () => {
    const { previousVersions } = buildPostAtVersion(13);

    expect(previousVersions.map(({ version }) => version)).toEqual([
      12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
    ]);
  });

  it('reuses no version number after a restore', () => {
    const post = restoreVersion(buildPostAtVersion(3), 1);

    expect(addVersion(post, post.settings, { text: 'New' }).version).toBe(4);
  });
});

describe('switchVersion', () => {
  it('restores the platform, settings, status and unverified values with the text', () => {
    // Given
    const original = buildPost({ status: 'edited', unverifiedValues: ['40%'] });
    const post = addVersion(original, { ...original.settings, platform: 'x' }, { text: 'New' });

    // When
    const restored = restoreVersion(post, 1);

    // Then
    expect({ ...restored, previousVersions: [] }).toEqual(original);
  });

  it('loses no text in any sequence of restores, even with a full list', async () => {
    const post = buildPostAtVersion(11);

    await assertProperty(
      fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 11 })), (versionNumbers) => {
        expect(getAllTexts(versionNumbers.reduce(restoreVersion, post))).toEqual(getAllTexts(post));
      }),
    );
  });
});

describe('dismissUnverifiedValue', () => {
  it('keeps the other values', () => {
    const post = buildPost({ unverifiedValues: ['40%', '$2M'] });

    expect(dismissUnverifiedValue(post, '40%').unverifiedValues).toEqual(['$2M']);
  });
});
