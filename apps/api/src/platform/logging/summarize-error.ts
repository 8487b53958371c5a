interface ErrorSummary {
  type: string;
  code?: string;
  stackFrames?: string;
  cause?: ErrorSummary;
}

// Matches ECONNREFUSED, 57P01 and insufficient_quota, but no sentence, address or API key.
const ERROR_CODE_PATTERN = /^(?:[A-Z_]{1,40}|[\dA-Z]{5}|[a-z_]{1,40})$/;
const STACK_FRAME_PATTERN = /^ {4}at .+$/gm;

/** Describes an error for the log without its message, which may quote content or an address. */
export function summarizeError(error: unknown): ErrorSummary | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }

  const code = 'code' in error && typeof error.code === 'string' ? error.code : '';
  return {
    type: error.constructor.name,
    code: ERROR_CODE_PATTERN.test(code) ? code : undefined,
    // `stack` starts with the message.
    stackFrames: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN)?.join('\n'),
    cause: summarizeError(error.cause),
  };
}
