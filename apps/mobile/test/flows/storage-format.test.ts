import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fake-billing';
import { fakeServer } from '../fake-server';
import rowsOfVersion1 from '../fixtures/storage-version-1.json';
import { renderApp } from '../render-app';
import { readStoredPosts, storage } from '../stored-data';
import { getControl, openPost, pressControl, regeneratePost } from '../user-actions';

// Phones hold rows like the fixture's. A new format needs a migration, not a change to the fixture.
describe('storage written by version 1', () => {
  beforeEach(async () => {
    Object.entries(rowsOfVersion1).forEach(([key, value]) => storage.rows.set(key, value));
    await renderApp({ billing: createFakeBilling('unreachable') });
  });

  it('has its pending transcript, default settings and writing profile', async () => {
    // When
    await pressControl('Write post');

    // Then
    expect(fakeServer.generate.requests).toEqual([
      {
        transcript: 'Wir haben die Preise erhöht.',
        charLimit: 280,
        settings: {
          platform: 'x',
          tone: 'bold',
          style: 'list',
          length: 'short',
          emoji: 'few',
          hashtagCount: 0,
          callToAction: true,
          language: 'en',
        },
        writingProfile: {
          keywords: ['Zentrik'],
          samplePosts: ['Small teams win.'],
          guidelines: 'British spelling',
        },
      },
    ]);
  });

  it('has its spoken language', async () => {
    // When
    await pressControl('Settings');
    await pressControl(/^Your voice/);

    // Then
    expect(getControl('I speak, German')).toBeOnTheScreen();
  });

  it('has its entitlement', async () => {
    // When
    await pressControl('Settings');

    // Then
    expect(screen.getByText('Weekly plan')).toBeOnTheScreen();
    expect(screen.getByText('Trial')).toBeOnTheScreen();
  });

  it('has a post with its status, unverified value and earlier version', async () => {
    // When
    await pressControl('History');
    await openPost(/^Output rose 40% 🚀/);
    await pressControl(/Version 2/);

    // Then
    expect(screen.getByText('Shared')).toBeOnTheScreen();
    expect(screen.getByText(/^Check 40%/)).toBeOnTheScreen();
    expect(screen.getByText('Our output went up.')).toBeOnTheScreen();
  });

  it('regenerates a post that has only the required fields', async () => {
    // Given
    await pressControl('History');
    await openPost(/^Hire slowly/);

    // When
    await regeneratePost();

    // Then
    expect(readStoredPosts().at(-1)).toMatchObject({
      version: 4,
      transcript: 'Hire, um, slowly.',
      previousVersions: [{ version: 3, text: 'Hire slowly.', status: 'edited' }],
    });
  });

  it('is unchanged by a launch', () => {
    expect(Object.fromEntries(storage.rows)).toEqual(rowsOfVersion1);
  });
});
