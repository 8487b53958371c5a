import { setTimeout as delay } from 'node:timers/promises';

import type { ProviderAdapters } from '../src/app.module.js';

const LATENCY_MS = 700;
const TRANSCRIPT =
  'We doubled our price last month, and I was sure people would leave. Two customers cancelled. Support tickets went down.';

export function createFakeAdapters(): ProviderAdapters {
  return {
    transcriber: { transcribeAudio: (_input, signal) => delay(LATENCY_MS, TRANSCRIPT, { signal }) },
    postGenerator: {
      generateDraft: ({ request }, signal) =>
        delay(LATENCY_MS, { body: request.transcript, hashtags: [] }, { signal }),
    },
  };
}
