import { describe, expect, it } from 'vitest';

import { DEFAULT_TRANSCRIPT, parseFormBody } from './support/fake-provider.js';
import { buildErrorReply, buildTranscriptReply } from './support/provider-replies.js';
import { readFixture } from './support/requests.js';
import { startTestServer } from './support/test-server.js';

describe('POST /transcribe', () => {
  it('returns the transcript without surrounding whitespace', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies(buildTranscriptReply(' Charge more.\n'));

    // When
    const response = await api.postTranscribe();

    // Then
    expect(response).toMatchObject({ status: 200, body: { text: 'Charge more.' } });
  });

  it("sends the audio unchanged, under a name of the server's own", async () => {
    // Given
    const { api, provider } = await startTestServer();
    const audio = readFixture('speech.m4a');

    // When
    await api.postTranscribe(audio);

    // Then
    const call = await provider.waitForCall();
    expect(call.body.includes(audio)).toBe(true);
    expect(Object.fromEntries(await parseFormBody(call))).toEqual({
      file: expect.objectContaining({ name: 'audio.m4a', type: 'audio/mp4', size: audio.length }),
      model: 'gpt-transcribe',
      chunking_strategy: 'auto',
      response_format: 'json',
    });
  });

  it.each([
    ['en', ['en']],
    ['pt-BR', ['pt']],
    ['zh-Hans', ['zh']],
    ['fil', ['tl']],
    ['nb', ['no']],
    ['haw', []],
    ['auto', []],
  ])('sends the language %s as the hints %j', async (language, expectedHints) => {
    // Given
    const { api, provider } = await startTestServer();

    // When
    await api.postTranscribe().field('language', language);

    // Then
    const form = await parseFormBody(await provider.waitForCall());
    expect(form.getAll('languages[]')).toEqual(expectedHints);
  });

  it.each([
    { keywords: ['Zentrik'], expected: ['Zentrik'] },
    { keywords: ['Müller, Inc.', ' 株式会社 ', ' '], expected: ['Müller, Inc.', '株式会社'] },
  ])('sends the keywords $keywords as $expected', async ({ keywords, expected }) => {
    // Given
    const { api, provider } = await startTestServer();

    // When
    await api.postTranscribe().field('keywords', keywords);

    // Then
    const form = await parseFormBody(await provider.waitForCall());
    expect(form.getAll('keywords[]')).toEqual(expected);
  });

  it('returns empty text when the provider only echoes the keywords', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies(buildTranscriptReply('ARR, Kubeflow, ARR'));

    // When
    const response = await api.postTranscribe().field('keywords', ['Zentrik', 'ARR', 'Kubeflow']);

    // Then
    expect(response).toMatchObject({ status: 200, body: { text: '' } });
  });

  it("accepts Android's brand of m4a, whatever its declared type", async () => {
    // Given
    const { api } = await startTestServer();
    const fileOptions = { filename: 'recording.mp3', contentType: 'audio/mpeg' };

    // When
    const response = await api.http
      .post('/transcribe')
      .attach('audio', readFixture('android-brand.m4a'), fileOptions);

    // Then
    expect(response.body).toEqual({ text: DEFAULT_TRANSCRIPT });
  });

  it.each([
    { name: 'an empty file', audio: Buffer.alloc(0), status: 400 },
    { name: 'audio over 6 MB', audio: Buffer.alloc(6 * 1024 * 1024 + 1), status: 413 },
    { name: 'audio over 330 s', audio: readFixture('silence-331s.m4a'), status: 413 },
    { name: 'WebM audio', audio: readFixture('speech.webm'), status: 415 },
  ])('returns $status for $name, without calling the provider', async ({ audio, status }) => {
    // Given
    const { api, provider } = await startTestServer();

    // When
    const response = await api.postTranscribe(audio);

    // Then
    expect(response.status).toBe(status);
    expect(provider.calls).toHaveLength(0);
  });

  it('returns 400 that names the missing audio field', async () => {
    // Given
    const { api } = await startTestServer();

    // When
    const response = await api.http.post('/transcribe').field('language', 'en');

    // Then
    expect(response).toMatchObject({
      status: 400,
      body: { message: 'audio: file is missing or empty' },
    });
  });

  it.each([
    { name: 'a language name', field: 'language', value: 'English' },
    { name: 'a keyword of 61 characters', field: 'keywords', value: 'k'.repeat(61) },
    { name: '51 keywords', field: 'keywords', value: Array<string>(51).fill('ARR') },
  ])('returns 400 that names $field for $name', async ({ field, value }) => {
    // Given
    const { api } = await startTestServer();

    // When
    const response = await api.postTranscribe().field(field, value);

    // Then
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  });

  it.each([
    ['status 500', buildErrorReply(500)],
    ['no text', { status: 200, body: {} }],
  ])('returns 502 when the provider answers with %s', async (_name, reply) => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies(reply);

    // When
    const response = await api.postTranscribe();

    // Then
    expect(response).toMatchObject({ status: 502, body: { code: 'provider_failed' } });
  });

  it('returns 504 when the provider misses the deadline', async () => {
    // Given
    const { api, provider } = await startTestServer({ transcriptionTimeoutMs: 200 });
    provider.queueReplies('pending');

    // When
    const response = await api.postTranscribe();

    // Then
    expect(response).toMatchObject({ status: 504, body: { code: 'provider_timeout' } });
  });

  it('aborts the provider call when the client disconnects', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies('pending');
    const request = api.postTranscribe().end(() => undefined);
    const call = await provider.waitForCall();

    // When
    void request.abort();

    // Then
    await expect.poll(call.isAborted).toBe(true);
  });
});
