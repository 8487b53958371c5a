import { buildPost } from '../../../test/fixtures/build-post';
import { searchPosts } from './post-search';

describe('searchPosts', () => {
  it.each([
    ['cafe', 'Café'],
    ['CAFÉ', 'cafe\u0301'],
    ['strasse', 'Straße'],
    ['istanbul', 'İSTANBUL'],
    ['lodz', 'Łódź'],
    ['ΟΔΟΣ', 'οδός'],
    ["don't", 'Don’t'],
    ['ａｒｒ', 'ARR'],
    ['値上げ', '昨日値上げしました'],
    ['مرحبا', 'مَرْحَبًا'],
    ['c++ (', 'R&D (C++)'],
    ['🚀', 'Launch 🚀'],
    ['  left\u3000two ', 'Two customers\r\nleft'],
    ['  ', 'Any text'],
  ])('finds %j in %j', (query, text) => {
    const posts = [buildPost({ text })];

    expect(searchPosts(posts, query)).toEqual(posts);
  });

  it.each([
    ['two stayed', 'Two customers left'],
    ['.*', 'Any text'],
  ])('does not find %j in %j', (query, text) => {
    expect(searchPosts([buildPost({ text })], query)).toEqual([]);
  });

  it('searches the new text of a post that was edited after a search', () => {
    // Given
    const post = buildPost({ text: 'Before' });
    searchPosts([post], 'before');

    // When
    const matches = searchPosts([{ ...post, text: 'After' }], 'after');

    // Then
    expect(matches).toHaveLength(1);
  });
});
