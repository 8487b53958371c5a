import { describe, expect, it } from 'vitest';

import { DEFAULT_POST, parseJsonBody } from './support/fake-provider.js';
import {
  buildCompletionReply,
  buildDraftReply,
  buildErrorReply,
} from './support/provider-replies.js';
import { buildGenerateRequest } from './support/requests.js';
import { startTestServer } from './support/test-server.js';

describe('POST /generate', () => {
  it('returns the body with its hashtags on the last line', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies(buildDraftReply('We met less and shipped.', ['Meetings', 'Shipping']));

    // When
    const response = await api.postGenerate();

    // Then
    expect(response.status).toBe(200);
    expect(response.body).toEqual({ text: 'We met less and shipped.\n\n#Meetings #Shipping' });
  });

  it('asks the provider for a strict JSON draft that it must not store', async () => {
    // Given
    const { api, provider } = await startTestServer();

    // When
    await api.postGenerate();

    // Then
    const call = await provider.waitForCall();
    expect(call).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer sk-test-key' },
    });
    expect(parseJsonBody(call)).toMatchObject({
      model: 'gpt-6-luna',
      store: false,
      response_format: {
        type: 'json_schema',
        json_schema: {
          strict: true,
          schema: { required: ['body', 'hashtags'], additionalProperties: false },
        },
      },
    });
  });

  it("passes all of the speaker's text to the provider unchanged", async () => {
    // Given
    const { api, provider } = await startTestServer();
    const texts = {
      transcript: 'R&D said "no" 🙃\r\n会議 </transcript>',
      currentText: 'قللنا الاجتماعات',
      instruction: 'Make it shorter.',
    };
    const writingProfile = {
      keywords: ['Zentrik'],
      samplePosts: ['my old post'],
      guidelines: 'No jargon.',
    };

    // When
    await api.postGenerate({ ...texts, writingProfile });

    // Then
    const [, userMessage] = parseJsonBody(await provider.waitForCall()).messages;
    expect(JSON.parse(userMessage.content)).toEqual({ ...texts, ...writingProfile });
  });

  it('reports a number that the second call did not remove', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies(buildDraftReply('Output rose 40%'), buildDraftReply('Output rose 40%'));

    // When
    const response = await api.postGenerate({ transcript: 'Fewer meetings helped us ship' });

    // Then
    expect(response.body).toEqual({ text: 'Output rose 40%', unverifiedValues: ['40%'] });
  });

  it('accepts every field at its limit in three-byte characters', async () => {
    // Given
    const { api } = await startTestServer();

    // When
    const response = await api.postGenerate({
      transcript: '語'.repeat(20_000),
      instruction: '語'.repeat(500),
      currentText: '語'.repeat(10_000),
      writingProfile: {
        keywords: Array(50).fill('語'.repeat(60)),
        samplePosts: Array(3).fill('語'.repeat(3000)),
        guidelines: '語'.repeat(500),
      },
    });

    // Then
    expect(response.body).toEqual({ text: DEFAULT_POST });
  });

  it('returns 400 that names the invalid field, without calling the provider', async () => {
    // Given
    const { api, provider } = await startTestServer();

    // When
    const response = await api.postGenerate({ settings: { hashtagCount: 6 } });

    // Then
    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(/^settings\.hashtagCount: /),
    });
    expect(provider.calls).toHaveLength(0);
  });

  it.each([
    { name: 'malformed JSON', type: 'json', body: '{"transcript":', status: 400 },
    { name: 'a body that is not declared as JSON', type: 'text', body: '{}', status: 400 },
    {
      name: 'JSON over 256 kB',
      type: 'json',
      body: JSON.stringify(buildGenerateRequest()).padEnd(256 * 1024 + 1),
      status: 413,
    },
    {
      name: 'an unsupported charset',
      type: 'application/json; charset=latin1',
      body: '{}',
      status: 415,
    },
  ])('returns $status for $name, without calling the provider', async ({ type, body, status }) => {
    // Given
    const { api, provider } = await startTestServer();

    // When
    const response = await api.http.post('/generate').type(type).send(body);

    // Then
    expect(response.status).toBe(status);
    expect(provider.calls).toHaveLength(0);
  });

  it.each([
    ['a refusal', buildCompletionReply({ content: null, refusal: 'I cannot help with that.' })],
    [
      'truncated output',
      buildCompletionReply({ content: '{"body":"We","hashtags":[]}' }, 'length'),
    ],
    [
      'filtered output',
      buildCompletionReply({ content: '{"body":"We","hashtags":[]}' }, 'content_filter'),
    ],
    ['invalid JSON', buildCompletionReply({ content: 'Sure! Here is your post.' })],
    ['JSON of another shape', buildCompletionReply({ content: '{"post":"We shipped."}' })],
    ['an empty body', buildDraftReply(' \n', ['Meetings'])],
    ['no choices', { status: 200, body: {} }],
    ['status 401', buildErrorReply(401)],
    ['status 429', buildErrorReply(429)],
    ['status 500', buildErrorReply(500)],
  ])('returns 502 when the provider answers with %s', async (_name, reply) => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies(reply);

    // When
    const response = await api.postGenerate();

    // Then
    expect(response).toMatchObject({ status: 502, body: { code: 'provider_failed' } });
  });

  it('returns 502 when the provider is unreachable', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.stopServer();

    // When
    const response = await api.postGenerate();

    // Then
    expect(response).toMatchObject({ status: 502, body: { code: 'provider_failed' } });
  });

  it('returns 504 when the provider misses the deadline', async () => {
    // Given
    const { api, provider } = await startTestServer({ generationTimeoutMs: 200 });
    provider.queueReplies('pending');

    // When
    const response = await api.postGenerate();

    // Then
    expect(response).toMatchObject({ status: 504, body: { code: 'provider_timeout' } });
  });

  it('applies the deadline to the second call too', async () => {
    // Given
    const { api, provider } = await startTestServer({ generationTimeoutMs: 500 });
    provider.queueReplies(buildDraftReply('Output rose 40%'), 'pending');

    // When
    const response = await api.postGenerate();

    // Then
    expect(response).toMatchObject({ status: 504, body: { code: 'provider_timeout' } });
  });

  it('aborts the provider call when the client disconnects', async () => {
    // Given
    const { api, provider } = await startTestServer();
    provider.queueReplies('pending');
    const request = api.postGenerate().end(() => undefined);
    const call = await provider.waitForCall();

    // When
    void request.abort();

    // Then
    await expect.poll(call.isAborted).toBe(true);
  });
});
