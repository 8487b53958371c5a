import { readFileSync } from 'node:fs';

import type {
  GenerateRequest,
  PostSettings,
} from '../../src/modules/generation/generation.schema.js';

export type GenerateRequestOverrides = Partial<Omit<GenerateRequest, 'settings'>> & {
  settings?: Partial<PostSettings>;
};

export function buildGenerateRequest({
  settings,
  ...overrides
}: GenerateRequestOverrides = {}): GenerateRequest {
  return {
    transcript: 'Fewer meetings helped us ship',
    charLimit: settings?.platform === 'x' ? 280 : 3000,
    ...overrides,
    settings: {
      platform: 'linkedin',
      tone: 'professional',
      style: 'insight',
      length: 'medium',
      emoji: 'none',
      hashtagCount: 2,
      callToAction: false,
      language: 'auto',
      ...settings,
    },
  };
}

export function readFixture(fileName: string) {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url));
}
