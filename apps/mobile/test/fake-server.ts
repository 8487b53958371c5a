import { File } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { GenerateRequest } from '@/shared/api/schema.generated';

export const TRANSCRIPT = 'So we raised our prices and, um, only two customers left.';
export const GENERATED_TEXT = 'We raised our prices. Two customers left.';

// Read at import, before React Native's Response replaces it, because it parses multipart bodies.
const NodeResponse = Response;

interface Upload {
  /** The content of the uploaded file. */
  audio: string;
  fileName: string;
  keywords: unknown[];
  language: unknown;
}

async function parseUpload(request: IncomingMessage): Promise<Upload> {
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  const form = await new NodeResponse(await readText(request), { headers }).formData();
  const [file] = form.getAll('audio');
  if (!(file instanceof File)) {
    throw new TypeError(`the audio part must be a file, but it is ${JSON.stringify(file)}`);
  }
  return {
    audio: await file.text(),
    fileName: file.name,
    keywords: form.getAll('keywords'),
    language: form.getAll('language')[0] ?? null,
  };
}

class FakeRoute<Body> {
  readonly requests: Body[] = [];
  /** The delayed responses whose clients are still connected. */
  readonly heldResponses = new Set<ServerResponse>();
  status = 200;
  text: string;
  unverifiedValues: string[] | undefined;
  /** Replaces the JSON body. */
  rawBody: string | undefined;
  dropsConnection = false;
  /** Holds every response until releaseResponses(). */
  isDelayed = false;

  constructor(text: string) {
    this.text = text;
  }

  handleRequest(body: Body, response: ServerResponse) {
    this.requests.push(body);
    if (this.dropsConnection) {
      response.destroy();
    } else if (this.isDelayed) {
      this.heldResponses.add(response);
      response.on('close', () => this.heldResponses.delete(response));
    } else {
      this.sendResponse(response);
    }
  }

  releaseResponses() {
    this.isDelayed = false;
    this.heldResponses.forEach((response) => this.sendResponse(response));
    this.heldResponses.clear();
  }

  private sendResponse(response: ServerResponse) {
    const { status, text, unverifiedValues, rawBody } = this;
    const body =
      status === 200 ? { text, unverifiedValues } : { code: 'internal_error', message: 'failed' };
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' });
    response.end(rawBody ?? JSON.stringify(body));
  }
}

/** Answers both API routes with fixed JSON, over real HTTP on loopback. */
class FakeServer {
  url = '';
  transcribe = new FakeRoute<Upload>(TRANSCRIPT);
  generate = new FakeRoute<GenerateRequest>(GENERATED_TEXT);
  private readonly server = createServer((request, response) => {
    void this.handleRequest(request, response);
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const address = this.server.address();
    if (address === null || typeof address === 'string') {
      throw new TypeError(`expected a TCP address, but it is ${address}`);
    }
    this.url = `http://127.0.0.1:${address.port}`;
  }

  async stop() {
    await once(this.server.close(), 'close');
  }

  /** Restores the default answers, and forgets the requests. */
  reset() {
    this.transcribe = new FakeRoute(TRANSCRIPT);
    this.generate = new FakeRoute(GENERATED_TEXT);
  }

  closeConnections() {
    this.transcribe.heldResponses.clear();
    this.generate.heldResponses.clear();
    this.server.closeAllConnections();
  }

  countHeldResponses() {
    return this.transcribe.heldResponses.size + this.generate.heldResponses.size;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    const route = `${request.method} ${request.url}`;
    if (route === 'POST /transcribe') {
      this.transcribe.handleRequest(await parseUpload(request), response);
    } else if (route === 'POST /generate') {
      this.generate.handleRequest(JSON.parse(await readText(request)), response);
    } else {
      response.writeHead(404).end();
    }
  }
}

export const fakeServer = new FakeServer();
