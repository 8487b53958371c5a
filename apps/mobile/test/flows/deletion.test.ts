import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { releaseResponses } from '../event-loop';
import { fakeServer } from '../fake-server';
import { readCacheFiles, writeFile } from '../fakes/cache-directory';
import { buildPosts } from '../fixtures/build-post';
import { renderApp, renderPreview } from '../render-app';
import {
  readStoredPosts,
  readStoredSlice,
  storage,
  storePosts,
  storeRecording,
  storeSlice,
} from '../stored-data';
import {
  confirmDeleteAll,
  confirmDeleteAllData,
  enterBackground,
  enterForeground,
  pressControl,
  regeneratePost,
} from '../user-actions';

describe('Delete all data', () => {
  beforeEach(async () => {
    storePosts(buildPosts(['Private post']));
    storage.rows.set('utterpost:post:corrupt', '{"text":"Private');
    storeSlice('writingProfile', { guidelines: 'Private guidelines' });
    storeRecording();
    await renderApp({ location: '/settings' });
    writeFile(`${Paths.cache.uri}exports/posts.txt`, 'Private export');
  });

  it('asks first, and says that the plan is not cancelled', async () => {
    // When
    await pressControl('Delete all data');

    // Then
    expect(screen.getByText(/It does not cancel your plan/)).toBeOnTheScreen();
    expect(readCacheFiles()).toHaveLength(2);
  });

  it('leaves only the entitlement, which it gets from the store again', async () => {
    // When
    await confirmDeleteAllData();

    // Then
    expect([...storage.rows.keys()]).toEqual(['utterpost:subscription']);
    expect(readStoredSlice('subscription').entitlement).toMatchObject({ active: true });
    expect(readCacheFiles()).toEqual([]);
  });

  it('returns to Onboarding', async () => {
    // When
    await confirmDeleteAllData();

    // Then
    expect(screen.getByText('Speak your idea')).toBeOnTheScreen();
  });

  it('writes nothing back from memory afterwards', async () => {
    // Given
    await confirmDeleteAllData();

    // When
    await enterBackground();
    await enterForeground();

    // Then
    expect([...storage.rows.values()].join()).not.toMatch(/Private|recording-1/);
  });

  it('reports a failure, and finishes on Retry', async () => {
    // Given
    storage.faults.isReadOnly = true;
    await confirmDeleteAllData();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be deleted/);
    storage.faults = {};

    // When
    await pressControl('Retry');

    // Then
    expect([...storage.rows.keys()]).toEqual(['utterpost:subscription']);
  });
});

describe('a post that is deleted while its request is in flight', () => {
  describe.each([
    ['a regeneration', () => regeneratePost()],
    ['an X version', () => pressControl('Write an X version')],
  ])('for %s', (_request, startRequest) => {
    it.each([
      ['Delete post', () => pressControl('Delete post')],
      ['Delete all', () => pressControl('History').then(confirmDeleteAll)],
      [
        'Delete all data',
        async () => {
          await pressControl('Back');
          await pressControl('Settings');
          await confirmDeleteAllData();
        },
      ],
    ])('does not reappear after %s', async (_action, deletePost) => {
      // Given
      fakeServer.generate.isDelayed = true;
      await renderPreview();
      await startRequest();

      // When
      await deletePost();
      await releaseResponses('generate');

      // Then
      expect(fakeServer.generate.requests).toHaveLength(1);
      expect(readStoredPosts()).toEqual([]);
    });
  });
});
