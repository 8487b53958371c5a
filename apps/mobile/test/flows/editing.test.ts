import { screen } from '@testing-library/react-native';

import { advanceTime } from '../event-loop';
import { fakeServer, GENERATED_TEXT } from '../fake-server';
import { renderAppWithRecording, renderPreview } from '../render-app';
import { readStoredPosts } from '../stored-data';
import {
  editPost,
  enterBackground,
  getControl,
  pressControl,
  regeneratePost,
  typePostText,
  typeText,
} from '../user-actions';

describe('the editor', () => {
  it('counts graphemes as the user types', async () => {
    // Given
    await renderPreview({ platform: 'x' });

    // When
    await typePostText('Hi 👨‍👩‍👧‍👦');

    // Then
    expect(screen.getByText('4/280').props.className).not.toContain('text-danger');
  });

  it('saves every second during continuous typing', async () => {
    // Given
    const post = await renderPreview();
    await typePostText('One');
    await advanceTime(900);
    await typeText('Post text', 'One two');
    expect(readStoredPosts()).toEqual([post]);

    // When
    await advanceTime(100);

    // Then
    expect(readStoredPosts()).toMatchObject([{ text: 'One two' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it.each([
    ['goes back', () => pressControl('Back')],
    ['leaves the app', enterBackground],
  ])('saves the exact text at once when the user %s', async (_action, leaveEditor) => {
    // Given
    const text = '  Größe 📈\r\n\r\nمرحبا ';
    await renderPreview();
    await typePostText(text);

    // When
    await leaveEditor();

    // Then
    expect(readStoredPosts()).toMatchObject([{ text }]);
  });

  it.each([
    ['draft', 'edited'],
    ['shared', 'shared'],
  ] as const)('gives an edited %s post the status %s', async (status, expectedStatus) => {
    // Given
    await renderPreview({ status });

    // When
    await editPost('Changed');

    // Then
    expect(readStoredPosts()).toMatchObject([{ status: expectedStatus, version: 1 }]);
  });

  it('disables Copy and sharing for an emptied post', async () => {
    // Given
    await renderPreview();

    // When
    await editPost(' \n');

    // Then
    expect(getControl('Copy')).toBeDisabled();
    expect(getControl('Share to LinkedIn')).toBeDisabled();
  });
});

describe('correcting the transcript', () => {
  async function typeTranscript(text: string) {
    await pressControl('Transcript');
    await pressControl('Correct the transcript');
    await typeText('Transcript', text);
  }

  it('regenerates from the correction, without the current text', async () => {
    // Given
    const transcript = 'Zentrik helped us ship.';
    const { settings } = await renderPreview();
    await typeTranscript(transcript);

    // When
    await pressControl('Regenerate from transcript');

    // Then
    expect(fakeServer.generate.requests).toEqual([{ transcript, settings, charLimit: 3000 }]);
    expect(readStoredPosts()).toMatchObject([{ transcript, text: GENERATED_TEXT, version: 2 }]);
  });

  it('keeps the earlier transcript when the field is emptied', async () => {
    // Given
    const { transcript } = await renderPreview();
    await typeTranscript('  ');

    // When
    await pressControl('Done');

    // Then
    expect(readStoredPosts()).toMatchObject([{ transcript }]);
  });
});

describe('an unverified value', () => {
  const NOTICE = "Check 40%: we couldn't find it in your transcript";
  const flaggedPost = { text: 'Output rose 40%.', unverifiedValues: ['40%'] };

  it('is named on a new post', async () => {
    // Given
    Object.assign(fakeServer.generate, flaggedPost);
    await renderAppWithRecording();

    // When
    await pressControl('Use recording');

    // Then
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('loses its notice when it is edited out', async () => {
    // Given
    await renderPreview(flaggedPost);

    // When
    await editPost('Output rose.');

    // Then
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });

  it('stays dismissed', async () => {
    // Given
    await renderPreview(flaggedPost);

    // When
    await pressControl('Dismiss');

    // Then
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
    expect(readStoredPosts()).toMatchObject([{ unverifiedValues: [] }]);
  });

  it('stays flagged when it survives a regeneration', async () => {
    // Given
    fakeServer.generate.text = '40% more output.';
    await renderPreview(flaggedPost);

    // When
    await regeneratePost('Shorter');

    // Then
    expect(screen.getByText('40% more output.')).toBeOnTheScreen();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });
});

describe('the feed opening', () => {
  it('shows three lines of a LinkedIn post, labelled as approximate', async () => {
    // Given
    await renderPreview({ text: 'One\nTwo\nThree\nFour' });

    // When
    await pressControl('How it opens in the feed');

    // Then
    expect(screen.getByText('One Two Three')).toBeOnTheScreen();
    expect(screen.getByText('…more')).toBeOnTheScreen();
    expect(screen.getByText(/^Approximate/)).toBeOnTheScreen();
  });

  it('is not offered for an X post', async () => {
    // When
    await renderPreview({ platform: 'x' });

    // Then
    expect(screen.queryByText('How it opens in the feed')).not.toBeOnTheScreen();
  });
});
