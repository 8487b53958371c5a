import { screen } from '@testing-library/react-native';

import { advanceTime, releaseResponses } from '../event-loop';
import { fakeServer, GENERATED_TEXT } from '../fake-server';
import { device } from '../fakes/device';
import { networkActivity } from '../fakes/phone-fetch';
import { buildPost } from '../fixtures/build-post';
import { renderPreview } from '../render-app';
import { getHistoryTitles } from '../screen-queries';
import { readStoredPosts, readStoredSlice } from '../stored-data';
import {
  editPost,
  enterBackground,
  getControl,
  pressControl,
  pressTwice,
  regeneratePost,
  typeText,
} from '../user-actions';

describe('Regenerate', () => {
  it.each([
    ['Shorter', 'Make it shorter.'],
    ['Stronger opening', 'Give it a stronger opening.'],
    ['Plainer words', 'Use plainer words.'],
    ['Closer to what I said', 'Stay closer to what I said.'],
  ])('sends the one-tap instruction "%s"', async (buttonName, instruction) => {
    // Given
    await renderPreview();

    // When
    await regeneratePost(buttonName);

    // Then
    expect(fakeServer.generate.requests).toMatchObject([{ instruction }]);
  });

  it('applies a typed instruction to the edited text', async () => {
    // Given
    const { transcript, settings } = await renderPreview({ platform: 'x' });
    await editPost('My edit');
    await pressControl('Regenerate');
    await typeText('Instruction', ' Más corto ');

    // When
    await pressControl('Regenerate');

    // Then
    expect(fakeServer.generate.requests).toEqual([
      { transcript, settings, charLimit: 280, instruction: 'Más corto', currentText: 'My edit' },
    ]);
  });

  it('turns a shared post into a draft and keeps sharedTo', async () => {
    // Given
    await renderPreview({ status: 'shared', sharedTo: ['x'] });

    // When
    await regeneratePost();

    // Then
    expect(readStoredPosts()).toMatchObject([{ status: 'draft', sharedTo: ['x'] }]);
  });

  it('makes one version for two quick taps', async () => {
    // Given
    await renderPreview();
    await pressControl('Regenerate');

    // When
    await pressTwice('Regenerate');

    // Then
    expect(fakeServer.generate.requests).toHaveLength(1);
    expect(readStoredPosts()).toMatchObject([{ version: 2 }]);
  });

  it('sends nothing while offline', async () => {
    // Given
    device.connectionType = 'none';
    await renderPreview();

    // When
    await regeneratePost();

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(networkActivity.urls).toEqual([]);
  });

  it('repeats the instruction on Retry', async () => {
    // Given
    fakeServer.generate.status = 500;
    await renderPreview();
    await regeneratePost('Shorter');
    fakeServer.reset();

    // When
    await pressControl('Retry');

    // Then
    expect(fakeServer.generate.requests).toMatchObject([{ instruction: 'Make it shorter.' }]);
    expect(screen.getByText('Version 2')).toBeOnTheScreen();
  });
});

describe('a regeneration in flight', () => {
  beforeEach(async () => {
    fakeServer.generate.isDelayed = true;
    await renderPreview();
    await regeneratePost();
  });

  it('disables editing, so that the result replaces no new text', () => {
    expect(screen.getByText('Writing a new version…')).toBeOnTheScreen();
    expect(getControl('Edit')).toBeDisabled();
  });

  it('changes nothing after Cancel', async () => {
    // When
    await pressControl('Cancel');
    await releaseResponses('generate');

    // Then
    expect(readStoredPosts()).toEqual([buildPost()]);
    expect(getControl('Edit')).toBeEnabled();
  });

  it('finishes after the user has left Preview', async () => {
    // When
    await pressControl('History');
    await releaseResponses('generate');

    // Then
    expect(getHistoryTitles()).toEqual([GENERATED_TEXT]);
  });

  it('reports a timeout after the user has left Preview', async () => {
    // When
    await pressControl('History');
    await advanceTime(45_000);

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(/That took too long/);
  });
});

describe('Change settings', () => {
  async function regenerateAsBoldXPost() {
    await pressControl('Change settings');
    await pressControl(/X$/, 'radio');
    await pressControl('Bold', 'radio');
    await pressControl('Regenerate');
  }

  it('regenerates that post and leaves the defaults as they are', async () => {
    // Given
    const { settings } = await renderPreview();

    // When
    await regenerateAsBoldXPost();

    // Then
    expect(screen.getByText('41/280')).toBeOnTheScreen();
    expect(readStoredPosts()).toMatchObject([{ platform: 'x', settings: { tone: 'bold' } }]);
    expect(readStoredSlice('preferences').defaultSettings).toEqual(settings);
  });

  it('keeps the text, settings and version when the request fails', async () => {
    // Given
    fakeServer.generate.status = 500;
    const post = await renderPreview();

    // When
    await regenerateAsBoldXPost();

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(/Your post is unchanged/);
    expect(readStoredPosts()).toEqual([post]);
  });

  it('is undone, with nothing lost, by restoring the edited version', async () => {
    // Given
    const { settings } = await renderPreview();
    await editPost('My edit');
    await regenerateAsBoldXPost();

    // When
    await pressControl(/Version 2/);
    await pressControl('Restore version 1');

    // Then
    const previousVersions = [{ version: 2, text: GENERATED_TEXT }];
    expect(readStoredPosts()).toMatchObject([{ text: 'My edit', settings, previousVersions }]);
  });
});

describe('the other platform', () => {
  it.each([
    ['Write an X version', 'linkedin', 'x', 280],
    ['Write a LinkedIn version', 'x', 'linkedin', 3000],
  ] as const)('"%s" adds a post from the transcript', async (name, source, platform, charLimit) => {
    // Given
    const post = await renderPreview({ platform: source });

    // When
    await pressControl(name);

    // Then
    const input = { transcript: post.transcript, settings: { ...post.settings, platform } };
    expect(fakeServer.generate.requests).toEqual([{ ...input, charLimit }]);
    expect(readStoredPosts()).toMatchObject([post, { ...input, platform, version: 1 }]);
    expect(screen.getByText(GENERATED_TEXT)).toBeOnTheScreen();
  });

  it('stores a post that arrives in the background', async () => {
    // Given
    fakeServer.generate.isDelayed = true;
    await renderPreview();
    await pressControl('Write an X version');
    await enterBackground();

    // When
    await releaseResponses('generate');

    // Then
    expect(readStoredPosts()).toHaveLength(2);
  });
});
