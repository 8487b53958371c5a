import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { describe, expect, it } from 'vitest';

import { readFixture } from './support/requests.js';
import { startTestServer } from './support/test-server.js';

describe('concurrent upload limit', () => {
  it('returns 503 while every upload slot is in use', async () => {
    // Given
    const { api, provider } = await startTestServer({ maxConcurrentUploads: 1 });
    provider.queueReplies('pending');
    void api.postTranscribe().end(() => undefined);
    await provider.waitForCall();

    // When
    const response = await api.postTranscribe();

    // Then
    expect(response).toMatchObject({ status: 503, body: { code: 'too_many_uploads' } });
    expect(provider.calls).toHaveLength(1);
  });

  it.each(['speech.m4a', 'speech.webm'])('frees the slot after answering %s', async (fileName) => {
    // Given
    const { api } = await startTestServer({ maxConcurrentUploads: 1 });
    await api.postTranscribe(readFixture(fileName));

    // When
    const response = await api.postTranscribe();

    // Then
    expect(response.status).toBe(200);
  });

  it('frees the slot of a client that disconnects during its upload', async () => {
    // Given
    const { api, database } = await startTestServer({
      maxConcurrentUploads: 1,
      rateLimitPerMinute: 500,
    });
    const partialUpload = createHttpRequest(`${api.url}/transcribe`, {
      method: 'POST',
      headers: { 'content-type': 'multipart/form-data; boundary=b' },
    });
    partialUpload.write(
      '--b\r\ncontent-disposition: form-data; name="audio"; filename="a"\r\n\r\nab',
    );
    await expect
      .poll(() => database.executeSql('SELECT key FROM request_counters'))
      .toHaveLength(2);
    await api.postTranscribe().expect(503);

    // When
    await once(partialUpload.destroy(), 'error');

    // Then
    await expect.poll(async () => (await api.postTranscribe()).status).toBe(200);
  });
});
