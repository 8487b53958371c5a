export interface ProviderReply {
  status: number;
  body: unknown;
}

export function buildCompletionReply(
  message: { content: string | null; refusal?: string },
  finishReason = 'stop',
): ProviderReply {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', refusal: null, ...message },
  };
  return { status: 200, body: { id: 'chatcmpl-1', object: 'chat.completion', choices: [choice] } };
}

export function buildDraftReply(body: string, hashtags: string[] = []): ProviderReply {
  return buildCompletionReply({ content: JSON.stringify({ body, hashtags }) });
}

export function buildTranscriptReply(text: string): ProviderReply {
  return { status: 200, body: { text } };
}

export function buildErrorReply(status: number, message = 'The request failed.'): ProviderReply {
  return { status, body: { error: { message, type: 'invalid_request_error', code: null } } };
}
