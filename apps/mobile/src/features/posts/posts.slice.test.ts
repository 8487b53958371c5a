import { buildPosts } from '../../../test/fixtures/build-post';
import { postAdded, postReplaced, postsSlice } from './posts.slice';

const posts = buildPosts(['Newest', 'Middle', 'Oldest']);

describe.each(posts)('postsSlice without the post "$text"', (post) => {
  const state = { items: posts.filter(({ id }) => id !== post.id), unreadableCount: 0 };

  it('adds it back at the index of its creation time', () => {
    expect(postsSlice.reducer(state, postAdded(post)).items).toEqual(posts);
  });

  it('ignores a late update of it', () => {
    expect(postsSlice.reducer(state, postReplaced(post))).toBe(state);
  });
});
