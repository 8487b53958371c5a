import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

import { onTestFinished, vi } from 'vitest';

import { listenOnLoopback } from './loopback.js';
import { buildDraftReply, buildTranscriptReply, type ProviderReply } from './provider-replies.js';

export const DEFAULT_TRANSCRIPT = 'Fewer meetings helped us ship';
export const DEFAULT_POST = 'Fewer meetings helped us ship.';

interface ProviderCall {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer<ArrayBuffer>;
  isAborted: () => boolean;
  sendReply: (reply: ProviderReply) => void;
}

/** OpenAI's two routes on loopback. It records each call, and answers with the next queued reply. */
export async function startFakeProvider() {
  const calls: ProviderCall[] = [];
  const queuedReplies: (ProviderReply | 'pending')[] = [];

  async function handleCall(request: IncomingMessage, response: ServerResponse) {
    const call: ProviderCall = {
      path: request.url,
      headers: request.headers,
      body: await buffer(request),
      isAborted: () => response.destroyed && !response.writableEnded,
      sendReply: ({ status, body }) => {
        response
          .writeHead(status, { 'content-type': 'application/json' })
          .end(JSON.stringify(body));
      },
    };
    calls.push(call);

    const defaultReply =
      request.url === '/v1/audio/transcriptions'
        ? buildTranscriptReply(DEFAULT_TRANSCRIPT)
        : buildDraftReply(DEFAULT_POST);
    const reply = queuedReplies.shift() ?? defaultReply;
    if (reply !== 'pending') {
      call.sendReply(reply);
    }
  }

  const server = createServer((request, response) => {
    // Reading the body rejects when the server aborts the call early.
    handleCall(request, response).catch(() => response.destroy());
  });
  const { host } = await listenOnLoopback(server);
  const stopServer = () => server.close().closeAllConnections();
  onTestFinished(stopServer);

  return {
    baseUrl: `http://${host}/v1`,
    calls,
    stopServer,
    /** A `pending` call gets no reply until the test calls its `sendReply`. */
    queueReplies: (...replies: (ProviderReply | 'pending')[]) => queuedReplies.push(...replies),
    waitForCall: (index = 0) => vi.waitUntil(() => calls[index], { timeout: 30_000, interval: 10 }),
  };
}

export function parseJsonBody({ body }: ProviderCall) {
  return JSON.parse(body.toString());
}

export function parseFormBody({ body, headers }: ProviderCall) {
  return new Response(body, {
    headers: { 'content-type': headers['content-type'] ?? '' },
  }).formData();
}
