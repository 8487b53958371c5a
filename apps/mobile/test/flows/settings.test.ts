import { screen } from '@testing-library/react-native';

import { fakeServer } from '../fake-server';
import { renderApp, renderAppWithRecording, restartApp } from '../render-app';
import { readStoredSlice } from '../stored-data';
import { getControl, pressControl, typeText } from '../user-actions';

/** The restart shows that the settings come from storage. */
async function writePostAfterRestart() {
  await restartApp();
  await pressControl('Use recording');
}

describe('default post settings', () => {
  beforeEach(() => renderAppWithRecording({ location: '/post-settings' }));

  it('saves all eight and sends them with the next idea', async () => {
    // Given
    for (const option of [/X$/, 'Witty', 'How-to', 'Short', 'Many']) {
      await pressControl(option, 'radio');
    }
    await pressControl('More hashtags');
    await pressControl('Call to action', 'switch');
    await pressControl('Language, Match speech');
    await pressControl('Portuguese (Brazil)', 'radio');

    // When
    await writePostAfterRestart();

    // Then
    const settings = {
      platform: 'x',
      tone: 'witty',
      style: 'how-to',
      length: 'short',
      emoji: 'many',
      hashtagCount: 3,
      callToAction: true,
      language: 'pt-BR',
    };
    expect(fakeServer.generate.requests).toMatchObject([{ settings, charLimit: 280 }]);
  });

  it.each([
    ['Fewer hashtags', 0, 2],
    ['More hashtags', 5, 3],
  ])('disables "%s" at %i', async (buttonName, hashtagCount, pressCount) => {
    // When
    for (let index = 0; index < pressCount; index += 1) {
      await pressControl(buttonName);
    }

    // Then
    expect(getControl(buttonName)).toBeDisabled();
    expect(readStoredSlice('preferences').defaultSettings).toMatchObject({ hashtagCount });
  });

  it('finds a language by its own name, typed without accents', async () => {
    // Given
    await pressControl('Language, Match speech');

    // When
    await typeText('Search languages', ' ESPANOL ');

    // Then
    expect(getControl('Spanish', 'radio')).toBeOnTheScreen();
    expect(screen.queryByText('German')).not.toBeOnTheScreen();
  });

  it('says when no language matches', async () => {
    // Given
    await pressControl('Language, Match speech');

    // When
    await typeText('Search languages', 'Klingon');

    // Then
    expect(screen.getByText('No language by that name')).toBeOnTheScreen();
  });

  it('switches the platform with the chip on Record', async () => {
    // Given
    await pressControl('Back');

    // When
    await pressControl('Writing for LinkedIn. Switch to X');

    // Then
    expect(getControl('Writing for X. Switch to LinkedIn')).toBeOnTheScreen();
    expect(readStoredSlice('preferences').defaultSettings).toMatchObject({ platform: 'x' });
  });
});

describe('the writing profile', () => {
  async function typeKeywords(text: string) {
    await pressControl('Add a name or term');
    await typeText('Name or term', text);
  }

  async function addSamplePost(text: string) {
    await pressControl('Add a post');
    await typeText('Sample post', text);
    await pressControl('Done');
  }

  beforeEach(() => renderAppWithRecording({ location: '/writing-profile' }));

  it('sends names and terms to both routes', async () => {
    // Given
    await typeKeywords(' Zentrik,  José Núñez、東京 ');
    await pressControl('Add');

    // When
    await writePostAfterRestart();

    // Then
    const keywords = ['Zentrik', 'José Núñez', '東京'];
    expect(fakeServer.transcribe.requests).toMatchObject([{ keywords }]);
    expect(fakeServer.generate.requests).toMatchObject([{ writingProfile: { keywords } }]);
  });

  it('sends sample posts and guidelines to /generate', async () => {
    // Given
    await addSamplePost('Small teams win.');
    await typeText('Always keep in mind', 'British spelling\n');

    // When
    await writePostAfterRestart();

    // Then
    const writingProfile = { samplePosts: ['Small teams win.'], guidelines: 'British spelling' };
    expect(fakeServer.generate.requests).toMatchObject([{ writingProfile }]);
  });

  it("keeps the spoken language separate from the post's language", async () => {
    // Given
    await pressControl('I speak, Detect automatically');
    await pressControl('German', 'radio');

    // When
    await writePostAfterRestart();

    // Then
    expect(fakeServer.transcribe.requests).toMatchObject([{ language: 'de' }]);
    expect(fakeServer.generate.requests).toMatchObject([{ settings: { language: 'auto' } }]);
  });

  it('keeps a typed term when the user leaves without adding it', async () => {
    // Given
    await typeKeywords('Zentrik');

    // When
    await pressControl('Back');

    // Then
    expect(readStoredSlice('writingProfile').keywords).toEqual(['Zentrik']);
  });

  it('removes a term', async () => {
    // Given
    await typeKeywords('Zentrik, ARR');
    await pressControl('Add');

    // When
    await pressControl('Remove Zentrik');

    // Then
    expect(readStoredSlice('writingProfile').keywords).toEqual(['ARR']);
  });

  it('refuses a term that the server would reject', async () => {
    // When
    await typeKeywords('a'.repeat(61));

    // Then
    expect(screen.getByRole('alert')).toHaveTextContent('Keep each one to 60 characters.');
    expect(getControl('Add')).toBeDisabled();
  });

  it('takes at most three sample posts', async () => {
    // When
    for (const text of ['One', 'Two', 'Three']) {
      await addSamplePost(text);
    }

    // Then
    expect(screen.getByText(/3 of 3/)).toBeOnTheScreen();
    expect(screen.queryByText('Add a post')).not.toBeOnTheScreen();
  });

  it('restores a removed sample post on Undo', async () => {
    // Given
    await addSamplePost('Small teams win.');
    await pressControl('Small teams win.');
    await pressControl('Remove');
    expect(screen.getByText(/0 of 3/)).toBeOnTheScreen();

    // When
    await pressControl('Undo');

    // Then
    expect(getControl('Small teams win.')).toBeOnTheScreen();
  });
});

describe('the privacy statement', () => {
  it('names the AI service and how long it may hold a request', async () => {
    // When
    await renderApp({ location: '/settings' });

    // Then
    expect(screen.getByText(/to OpenAI, which may hold it up to 30 days/)).toBeOnTheScreen();
  });
});
