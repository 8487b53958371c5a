import type { ProviderAdapters } from '../src/app.module.js';
import { FakePostGenerator } from './fake-post-generator.js';
import { FakeTranscriber } from './fake-transcriber.js';

// Long enough to see each step of the Processing screen.
const LATENCY_MS = 700;

export function createFakeAdapters(): ProviderAdapters {
  return {
    transcriber: new FakeTranscriber(LATENCY_MS),
    postGenerator: new FakePostGenerator(LATENCY_MS),
  };
}
