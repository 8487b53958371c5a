import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import {
  buildCompletionReply,
  buildDraftReply,
  buildErrorReply,
  buildTranscriptReply,
} from './support/provider-replies.js';
import { readFixture } from './support/requests.js';
import { createApiClient, spawnEntryPoint, startBackingServices } from './support/test-server.js';

// Short, because JSON.parse quotes only ten characters of its input.
const MARKER = 'XQZMARK';
const PRIVATE_DATA_PATTERN = /XQZMARK|203\.0\.113\.77|127\.0\.0\.1/i;
const MARKED_HEADERS = {
  'X-Forwarded-For': '203.0.113.77',
  'User-Agent': MARKER,
  'X-Request-Id': MARKER,
};
const MARKED_FIELDS = {
  transcript: MARKER,
  instruction: MARKER,
  currentText: MARKER,
  writingProfile: { keywords: [MARKER], samplePosts: [MARKER], guidelines: MARKER },
};

/** Runs the production entry point with a marked API key, and captures everything that it keeps. */
async function startObservedServer() {
  const { provider, database, environment } = await startBackingServices();
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'utterpost-privacy-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  const server = spawnEntryPoint('src/main.ts', {
    ...environment,
    OPENAI_API_KEY: `sk-${MARKER}`,
    OPENAI_LOG: 'debug',
    TMPDIR: temporaryDirectory,
  });

  async function collectRetainedData() {
    await server.terminateProcess();
    return {
      log: server.getOutput(),
      rows: await database.executeSql('SELECT * FROM request_counters'),
      temporaryFiles: await readdir(temporaryDirectory),
    };
  }
  return { api: createApiClient(await server.waitForUrl()), provider, collectRetainedData };
}

describe('privacy', () => {
  it('keeps no content, address or key of valid requests', async () => {
    // Given
    const { api, provider, collectRetainedData } = await startObservedServer();
    provider.queueReplies(buildTranscriptReply(`On ${MARKER}`), buildDraftReply(`On ${MARKER}`));

    // When
    await api.http
      .post(`/transcribe?${MARKER}`)
      .set(MARKED_HEADERS)
      .attach('audio', readFixture('speech.m4a'), MARKER)
      .field('keywords', MARKER)
      .expect(200);
    await api.postGenerate(MARKED_FIELDS).set(MARKED_HEADERS).expect(200);

    // Then
    expect(JSON.stringify(await collectRetainedData())).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  it('neither keeps nor echoes malformed requests', async () => {
    // Given
    const { api, collectRetainedData } = await startObservedServer();
    const postMarked = (path: string) => api.http.post(path).set(MARKED_HEADERS);

    // When
    const responses = await Promise.all([
      postMarked('/generate').type('json').send(`{"transcript": ${MARKER}}`).expect(400),
      postMarked('/generate')
        .send({ [MARKER]: 1, charLimit: MARKER, settings: { tone: MARKER, language: MARKER } })
        .expect(400),
      postMarked('/generate')
        .send({ transcript: MARKER.repeat(40_000) })
        .expect(413),
      postMarked('/generate').type(`application/json; charset=${MARKER}`).send('{}').expect(415),
      postMarked('/transcribe').attach(MARKER, readFixture('speech.m4a'), MARKER).expect(400),
      postMarked('/transcribe').attach('audio', Buffer.from(MARKER), MARKER).expect(415),
      postMarked('/transcribe')
        .type('multipart/form-data; boundary=b')
        .send(`--b\r\n${MARKER}`)
        .expect(400),
      postMarked(`/${MARKER}`).expect(404),
    ]);

    // Then
    const errorBodies = responses.map(({ text }) => text);
    expect(JSON.stringify([errorBodies, await collectRetainedData()])).not.toMatch(
      PRIVATE_DATA_PATTERN,
    );
  });

  it('neither keeps nor echoes provider errors that quote the request', async () => {
    // Given
    const { api, provider, collectRetainedData } = await startObservedServer();
    provider.queueReplies(
      buildErrorReply(401, `Incorrect API key provided: sk-${MARKER}`),
      buildErrorReply(400, `Invalid prompt:\n    at ${MARKER}`),
      buildCompletionReply({ content: null, refusal: MARKER }),
      buildCompletionReply({ content: MARKER }),
    );

    // When
    const responses = [
      await api.postTranscribe().field('keywords', MARKER).set(MARKED_HEADERS).expect(502),
      await api.postGenerate(MARKED_FIELDS).set(MARKED_HEADERS).expect(502),
      await api.postGenerate(MARKED_FIELDS).set(MARKED_HEADERS).expect(502),
      await api.postGenerate(MARKED_FIELDS).set(MARKED_HEADERS).expect(502),
    ];

    // Then
    const errorBodies = responses.map(({ text }) => text);
    expect(JSON.stringify([errorBodies, await collectRetainedData()])).not.toMatch(
      PRIVATE_DATA_PATTERN,
    );
  });

  it('writes no temporary file for an upload', async () => {
    // Given
    const { api, collectRetainedData } = await startObservedServer();

    // When
    await api.postTranscribe().expect(200);

    // Then
    const { temporaryFiles } = await collectRetainedData();
    expect(temporaryFiles).toEqual([]);
  });

  it("still logs a failed request's route, status and cause", async () => {
    // Given
    const { api, provider, collectRetainedData } = await startObservedServer();
    provider.queueReplies(buildErrorReply(401));

    // When
    await api.postGenerate();

    // Then
    const { log } = await collectRetainedData();
    expect(log).toContain('"msg":"provider returned status 401"');
    expect(log).toContain('"method":"POST","path":"/generate","status":502');
  });
});
