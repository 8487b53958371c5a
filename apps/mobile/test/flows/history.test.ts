import { screen } from '@testing-library/react-native';

import { device } from '../fakes/device';
import { buildPost } from '../fixtures/build-post';
import { renderApp } from '../render-app';
import { getHistoryTitles } from '../screen-queries';
import { readStoredPosts, storePosts } from '../stored-data';
import {
  confirmDeleteAll,
  deleteRow,
  getControl,
  openPost,
  pressControl,
  typeText,
} from '../user-actions';

const SEARCH_LABEL = 'Search posts and transcripts';

describe('History', () => {
  const posts = [
    buildPost({ id: 'b', text: 'Hiring', createdAt: '2027-03-16T15:00:00.000Z' }),
    buildPost({ id: 'c', text: 'Launch', platform: 'x', createdAt: '2026-12-24T15:00:00.000Z' }),
    buildPost({
      id: 'a',
      text: '\r\nPricing\r\nSecond line',
      transcript: 'We met at a Café.',
      createdAt: '2027-03-17T15:00:00.000Z',
    }),
  ];

  beforeEach(async () => {
    storePosts(posts);
    device.connectionType = 'none';
    await renderApp({ location: '/history' });
  });

  it('lists the first line of each post, newest first, while offline', () => {
    expect(getHistoryTitles()).toEqual(['Pricing', 'Hiring', 'Launch']);
  });

  it('shows the platform and the date of a post', () => {
    expect(getControl(/^Launch/)).toHaveTextContent(/X · Dec 24/);
  });

  it('groups the posts by date', () => {
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Today', 'Yesterday', 'December 2026']);
  });

  it('opens a post on Preview', async () => {
    // When
    await openPost(/^Launch/);

    // Then
    expect(screen.getByText('6/280')).toBeOnTheScreen();
  });

  it('searches transcripts, ignoring case and accents', async () => {
    // When
    await typeText(SEARCH_LABEL, ' CAFE ');

    // Then
    expect(getHistoryTitles()).toEqual(['Pricing']);
  });

  it('says when no post matches', async () => {
    // When
    await typeText(SEARCH_LABEL, 'churn');

    // Then
    expect(screen.getByText('No matching posts')).toBeOnTheScreen();
  });

  it('deletes one post', async () => {
    // When
    await deleteRow(/^Hiring/);

    // Then
    expect(getHistoryTitles()).toEqual(['Pricing', 'Launch']);
    expect(readStoredPosts()).toMatchObject([{ id: 'c' }, { id: 'a' }]);
  });

  it('restores a deleted post on Undo', async () => {
    // Given
    await deleteRow(/^Hiring/);

    // When
    await pressControl('Undo');

    // Then
    expect(getHistoryTitles()).toContain('Hiring');
    expect(readStoredPosts()).toEqual(expect.arrayContaining(posts));
  });

  it('deletes nothing when the confirmation of Delete all is cancelled', async () => {
    // Given
    await pressControl('More options');
    await pressControl('Delete all');

    // When
    await pressControl('Cancel');

    // Then
    expect(readStoredPosts()).toEqual(posts);
  });

  it('withdraws Undo on Delete all', async () => {
    // Given
    await deleteRow(/^Hiring/);
    expect(getControl('Undo')).toBeOnTheScreen();

    // When
    await confirmDeleteAll();

    // Then
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});

describe('a link', () => {
  it.each([
    ['/no/such/route', "There's nothing here"],
    ['/posts/no-such-id', 'This post is gone'],
  ])('to %s shows "%s" and leads to Record', async (location, title) => {
    // Given
    await renderApp({ location });
    expect(screen.getByText(title)).toBeOnTheScreen();

    // When
    await pressControl('Record an idea');

    // Then
    expect(getControl('Tap to record')).toBeOnTheScreen();
  });
});
