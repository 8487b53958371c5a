import * as fc from 'fast-check';

import { createWriteQueue } from '@/shared/storage/write-queue';

import { assertProperty } from '../../../test/assert-property';
import { MemoryStorage } from '../../../test/fakes/memory-storage';
import { buildPost } from '../../../test/fixtures/build-post';
import { createPostStorage } from './post-storage';
import type { Post } from './post.model';

const newerPost = buildPost({ id: 'newer', createdAt: '2027-03-02T00:00:00.000Z' });
const olderPost = buildPost({ id: 'older', createdAt: '2027-03-01T00:00:00.000Z' });
const editedPost = { ...olderPost, text: 'Größe 📈\r\n\ud83d' };

function openEngine(memory: MemoryStorage) {
  const engine = createPostStorage(
    memory.openConnection(),
    createWriteQueue(() => {}),
  );
  return {
    readPosts: () => engine.getItem(),
    writePosts: (items: Post[]) => engine.setItem('posts', { items, unreadableCount: 0 }),
  };
}

async function setUpStorage(posts: Post[]) {
  const memory = new MemoryStorage();
  await openEngine(memory).writePosts(posts);
  memory.writtenKeys = [];
  return { memory, ...openEngine(memory) };
}

describe('createPostStorage', () => {
  it('reads back exactly what it wrote, newest first', async () => {
    const { readPosts } = await setUpStorage([editedPost, newerPost]);

    expect(await readPosts()).toEqual({ items: [newerPost, editedPost], unreadableCount: 0 });
  });

  it('writes only the post that changed', async () => {
    // Given
    const { memory, readPosts, writePosts } = await setUpStorage([newerPost, olderPost]);
    const { items } = await readPosts();

    // When
    await writePosts(items.with(1, editedPost));

    // Then
    expect(memory.writtenKeys).toEqual(['utterpost:post:older']);
  });

  it('removes no row that it has not read', async () => {
    // Given
    const { memory, writePosts } = await setUpStorage([newerPost, olderPost]);

    // When
    await writePosts([]);

    // Then
    expect(memory.rows.size).toBe(2);
  });

  it.each([
    ['truncated JSON', '{"schemaVersion":1,"po'],
    ['null', 'null'],
    ['a newer schema', JSON.stringify({ schemaVersion: 2, post: olderPost })],
    ['no text', JSON.stringify({ schemaVersion: 1, post: { ...olderPost, text: null } })],
    ['a bad date', JSON.stringify({ schemaVersion: 1, post: { ...olderPost, createdAt: '?' } })],
  ])('counts a row with %s as unreadable, and reads the others', async (_defect, json) => {
    // Given
    const { memory, readPosts } = await setUpStorage([newerPost]);
    memory.rows.set('utterpost:post:older', json);

    // When
    const state = await readPosts();

    // Then
    expect(state).toEqual({ items: [newerPost], unreadableCount: 1 });
  });

  it('frees the space of a deleted post on a full disk', async () => {
    // Given
    const { memory, readPosts, writePosts } = await setUpStorage([olderPost]);
    await readPosts();
    memory.faults.isFull = true;

    // When
    await writePosts([newerPost]);

    // Then
    expect(memory.rows.size).toBe(0);
  });

  it('holds exactly the last state after any sequence of failed writes', async () => {
    const state = fc.oneof(
      fc.subarray([newerPost, olderPost]),
      fc.subarray([newerPost, editedPost]),
    );
    const faults = fc.constantFrom(
      {},
      { isFull: true },
      { isReadOnly: true },
      { rejectsAfterChange: true },
    );

    await assertProperty(
      fc.asyncProperty(fc.array(fc.tuple(state, faults)), state, async (steps, lastState) => {
        const { memory, writePosts } = await setUpStorage([]);

        for (const [posts, stepFaults] of [...steps, [lastState, {}] as const]) {
          memory.faults = stepFaults;
          await writePosts(posts);
        }

        expect((await openEngine(memory).readPosts()).items).toEqual(lastState);
      }),
    );
  });
});
