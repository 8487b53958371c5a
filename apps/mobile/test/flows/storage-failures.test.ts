import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../event-loop';
import { readCacheFiles } from '../fakes/cache-directory';
import { buildEntitlement } from '../fixtures/build-entitlement';
import { buildPosts } from '../fixtures/build-post';
import { renderApp, renderPreview, restartApp } from '../render-app';
import { getHistoryTitles } from '../screen-queries';
import {
  readStoredPosts,
  readStoredSlice,
  storage,
  STORED_AUDIO,
  storePosts,
  storeRecording,
  storeSlice,
} from '../stored-data';
import {
  confirmDeleteAll,
  editPost,
  enterBackground,
  getControl,
  pressControl,
  typePostText,
} from '../user-actions';

const READ_FAILURE_TITLE = "We couldn't open your posts";

beforeEach(() => {
  // redux-persist logs a corrupt value in development builds.
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

function storeUserData() {
  storePosts(buildPosts(['First', 'Second']));
  storeSlice('writingProfile', { guidelines: 'British spelling' });
  storeSlice('subscription', { entitlement: buildEntitlement() });
  storeRecording();
}

async function expectUserData() {
  expect(getControl('Use recording')).toBeOnTheScreen();
  expect(readCacheFiles()).toEqual([STORED_AUDIO]);
  expect(readStoredSlice('writingProfile').guidelines).toBe('British spelling');
  await pressControl('History');
  expect(getHistoryTitles()).toEqual(['First', 'Second']);
}

describe('reading', () => {
  beforeEach(storeUserData);

  it.each(['post:post-2', 'preferences', 'recording', 'subscription', 'writingProfile'])(
    'loses nothing when the read of %s rejects',
    async (name) => {
      // Given
      const key = `utterpost:${name}`;
      storage.faults.unreadablePrefix = key;
      await renderApp();
      expect(screen.getByText(READ_FAILURE_TITLE)).toBeOnTheScreen();
      expect(storage.writtenKeys).not.toContain(key);

      // When
      storage.faults = {};
      await restartApp();

      // Then
      await expectUserData();
    },
  );

  it('opens the data on Retry', async () => {
    // Given
    storage.faults.unreadablePrefix = 'utterpost:';
    await renderApp();
    storage.faults = {};

    // When
    await pressControl('Retry');

    // Then
    await expectUserData();
  });

  it('loses nothing when reads take 6 s', async () => {
    // Given
    storage.faults.readDelayMs = 6000;
    await renderApp();
    await advanceTime(5500);
    await advanceTime(500);

    // When
    storage.faults = {};
    await restartApp();

    // Then
    await expectUserData();
  });

  it('leaves a corrupt value alone until the user resets it, and keeps the rest', async () => {
    // Given
    storage.rows.set('utterpost:subscription', '{"entitle');
    await renderApp();
    expect(storage.rows.get('utterpost:subscription')).toBe('{"entitle');

    // When
    await pressControl('Reset the damaged part');
    await pressControl('Reset');

    // Then
    await expectUserData();
  });

  describe('with a corrupt post', () => {
    beforeEach(async () => {
      storage.rows.set('utterpost:post:corrupt', '{"schemaVer');
      await renderApp({ location: '/history' });
    });

    it('shows the other posts and keeps the row', () => {
      expect(getHistoryTitles()).toEqual(['First', 'Second']);
      expect(screen.getByText("1 post is damaged and can't be shown.")).toBeOnTheScreen();
      expect(storage.rows.has('utterpost:post:corrupt')).toBe(true);
    });

    it('removes the row on Delete all', async () => {
      // When
      await confirmDeleteAll();

      // Then
      expect(storage.rows.has('utterpost:post:corrupt')).toBe(false);
    });
  });
});

describe('a history larger than the largest readable row', () => {
  it('has all 400 posts of 6 kB after an edit and a restart', async () => {
    // Given
    storePosts(buildPosts(Array.from({ length: 400 }, () => 'word '.repeat(1200))));
    await renderApp({ location: '/posts/post-1' });
    await editPost('Edited');

    // When
    await restartApp({ location: '/history' });
    await pressControl('More options');

    // Then
    expect(screen.getByText('400 posts on this phone')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await renderPreview();
    storage.faults.isFull = true;
    await typePostText('Unsaved edit');
    await advanceTime(1000);
  });

  it('is reported, and the text stays in the editor', () => {
    expect(screen.getByText(/Your latest changes aren't saved/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Unsaved edit');
  });

  it('is reported again when Retry fails', async () => {
    // When
    await pressControl('Retry');

    // Then
    expect(screen.getByText(/Your latest changes aren't saved/)).toBeOnTheScreen();
  });

  it.each([
    ['Retry', () => pressControl('Retry')],
    ['leaving the app', enterBackground],
  ])('is repeated on %s', async (_trigger, triggerWrite) => {
    // Given
    storage.faults = {};

    // When
    await triggerWrite();

    // Then
    expect(readStoredPosts()).toMatchObject([{ text: 'Unsaved edit' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

describe('an unexpected error', () => {
  it('shows a screen whose Retry returns to the intact data', async () => {
    // Given
    storeUserData();
    jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockImplementationOnce(() => {
      throw new Error('announceForAccessibility failed');
    });
    // React logs the error that its boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await renderApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    // When
    await pressControl('Retry');

    // Then
    await expectUserData();
  });
});
