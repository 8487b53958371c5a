import { screen } from '@testing-library/react-native';

import { GENERATED_TEXT } from '../fake-server';
import { device } from '../fakes/device';
import { renderPreview } from '../render-app';
import { readStoredPosts } from '../stored-data';
import { editPost, getControl, pressControl } from '../user-actions';

function getSharedTexts() {
  return device.openedUrls.map((url) => new URL(url).searchParams.get('text'));
}

describe('Copy', () => {
  it('includes an edit made a moment before', async () => {
    // Given
    await renderPreview();
    await editPost('Typed just now');

    // When
    await pressControl('Copy');

    // Then
    expect(device.clipboardText).toBe('Typed just now');
  });

  it('reports a clipboard failure', async () => {
    // Given
    device.canWriteClipboard = false;
    await renderPreview();

    // When
    await pressControl('Copy');

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't copy the post/);
  });
});

describe('a share link', () => {
  it.each([
    ['reserved characters', 'R&D is 20% of spend (C++ & C#).\n\nWorth it? #buildinpublic'],
    ['1,500 Japanese characters', '語'.repeat(1500)],
  ])('carries and copies a just-typed text with %s', async (_content, text) => {
    // Given
    await renderPreview();
    await editPost(text);

    // When
    await pressControl('Share to LinkedIn');

    // Then
    expect(getSharedTexts()).toEqual([text]);
    expect(device.clipboardText).toBe(text);
  });

  it('opens for a text with a lone surrogate', async () => {
    // Given
    await renderPreview({ text: 'Cut off \ud83d' });

    // When
    await pressControl('Share to X');

    // Then
    expect(getSharedTexts()).toEqual(['Cut off \ufffd']);
  });

  it('opens although the clipboard fails', async () => {
    // Given
    device.canWriteClipboard = false;
    const post = await renderPreview();

    // When
    await pressControl('Share to X');

    // Then
    expect(getSharedTexts()).toEqual([post.text]);
  });

  it('records each destination once', async () => {
    // Given
    await renderPreview({ status: 'edited', sharedTo: ['x'] });

    // When
    await pressControl('Share to LinkedIn');
    await pressControl('Share to X');

    // Then
    expect(readStoredPosts()).toMatchObject([{ status: 'shared', sharedTo: ['x', 'linkedin'] }]);
  });

  it('shows a message and keeps the status when nothing can open it', async () => {
    // Given
    device.canOpenUrl = false;
    device.canOpenBrowser = false;
    const post = await renderPreview();

    // When
    await pressControl('Share to LinkedIn');

    // Then
    expect(screen.getByText(/We couldn't open LinkedIn/)).toBeOnTheScreen();
    expect(readStoredPosts()).toEqual([post]);
  });

  it('is the only way to share on iOS, which gets no system sheet', async () => {
    // When
    await renderPreview();

    // Then
    expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
  });
});

describe("the destination's limit", () => {
  it.each([
    [280, 'Share to X'],
    [3000, 'Share to LinkedIn'],
  ])('allows exactly %i characters for %s', async (length, buttonName) => {
    // Given
    const post = await renderPreview({ text: 'a'.repeat(length) });

    // When
    await pressControl(buttonName);

    // Then
    expect(getSharedTexts()).toEqual([post.text]);
  });

  it('lets a long LinkedIn post go to X after the warning', async () => {
    // Given
    const post = await renderPreview({ text: 'a'.repeat(281) });
    await pressControl('Share to X');

    // When
    await pressControl('Share anyway');

    // Then
    expect(device.openedUrls).toEqual([`https://x.com/intent/tweet?text=${post.text}`]);
  });

  it('offers an X version in the warning', async () => {
    // Given
    const post = await renderPreview({ text: 'a'.repeat(281) });
    await pressControl('Share to X');

    // When
    await pressControl('Write an X version');

    // Then
    expect(readStoredPosts()).toMatchObject([post, { platform: 'x', text: GENERATED_TEXT }]);
  });

  it("warns with X's own count when only that count is too high", async () => {
    // Given
    await renderPreview({ platform: 'x', text: '語'.repeat(141) });

    // When
    await pressControl('Share to X');

    // Then
    expect(screen.getByText('141/280')).toBeOnTheScreen();
    expect(screen.getByText('X counts this as 282/280')).toBeOnTheScreen();
    expect(getControl('Share anyway')).toBeOnTheScreen();
    expect(device.openedUrls).toEqual([]);
  });

  it('blocks LinkedIn above 3,000 characters', async () => {
    // Given
    await renderPreview({ text: 'a'.repeat(3001) });

    // When
    await pressControl('Share to LinkedIn');

    // Then
    expect(screen.getByText('Too long for LinkedIn')).toBeOnTheScreen();
    expect(screen.queryByText('Share anyway')).not.toBeOnTheScreen();
    expect(device.openedUrls).toEqual([]);
  });
});
