import type { Post } from '@/features/posts/post.model';
import type { Recording } from '@/features/recording/recording.model';

import { getAudioUri, writeFile } from './fakes/cache-directory';
import { MemoryStorage } from './fakes/memory-storage';

const POST_KEY_PREFIX = 'utterpost:post:';

/** The content of the file that storeRecording() creates. */
export const STORED_AUDIO = '42 s of audio';

/** The storage of the app under test. It outlives a restart. */
export const storage = new MemoryStorage();

function mapValues<Value>(record: Record<string, Value>, transform: (value: Value) => unknown) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** redux-persist serializes each field of a slice, and then the slice. */
export function storeSlice(name: string, state: Record<string, unknown>) {
  const fields = { ...state, _persist: { version: 1, rehydrated: true } };
  storage.rows.set(`utterpost:${name}`, JSON.stringify(mapValues(fields, JSON.stringify)));
}

export function readStoredSlice(name: string) {
  return mapValues<string>(JSON.parse(storage.rows.get(`utterpost:${name}`) ?? '{}'), JSON.parse);
}

export function storePosts(posts: Post[]) {
  for (const post of posts) {
    storage.rows.set(POST_KEY_PREFIX + post.id, JSON.stringify({ schemaVersion: 1, post }));
  }
}

/** In the order in which the rows were created. */
export function readStoredPosts(): Post[] {
  return [...storage.rows]
    .filter(([key]) => key.startsWith(POST_KEY_PREFIX))
    .map(([, json]) => JSON.parse(json).post);
}

/** Stores a pending recording, and its audio file. */
export function storeRecording() {
  const recording: Recording = {
    id: 'recording-1',
    fileUri: getAudioUri('recording-1.m4a'),
    durationMs: 42_000,
    createdAt: '2027-03-17T15:00:00.000Z',
    waveform: [0.2, 0.8],
    state: 'recorded',
  };
  writeFile(recording.fileUri, STORED_AUDIO);
  storeSlice('recording', { pending: recording });
  return recording;
}
