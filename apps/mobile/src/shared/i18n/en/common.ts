export const common = {
  appName: 'Utterpost',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  discard: 'Discard',
  dismiss: 'Dismiss',
  done: 'Done',
  recordIdea: 'Record an idea',
  retry: 'Retry',
  undo: 'Undo',
  platforms: { linkedin: 'LinkedIn', x: 'X' },
} as const;

export const requestFailure = {
  offline: "You're offline. Try again when you're connected.",
  timeout: 'That took too long. Check your connection and try again.',
  'rate-limited': "That's a lot of requests. Wait a little and try again.",
  error: "That didn't go through. Your post is unchanged.",
} as const;

export const launch = {
  readFailure: {
    title: "We couldn't open your posts",
    message: 'Nothing has been changed or deleted. Try again, or restart your phone.',
    reset: 'Reset the damaged part',
    resetTitle: 'Reset the damaged part?',
    resetMessage:
      "Your posts stay. Any settings or unfinished recording that can't be read will be cleared.",
    resetConfirm: 'Reset',
  },
  writeFailure: "Your latest changes aren't saved. Free up space on this phone.",
  deleteFailure: "Some of it couldn't be deleted. Please try again.",
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Your posts and recording are still on this phone.',
  },
  notFound: {
    title: "There's nothing here",
    message: "That link doesn't lead anywhere in Utterpost.",
  },
} as const;

export const onboarding = {
  speak: {
    title: 'Speak your idea',
    message: 'Ramble, backtrack, think out loud. You have five minutes and nothing to type.',
  },
  generate: {
    title: 'Get a finished post',
    message: 'In your words, with your facts, at the right length for LinkedIn or X.',
    exampleSpeech:
      '“so, um, we raised prices and I was sure everyone would leave, and, like, two did…”',
    examplePost: 'We raised our prices. Two customers left.',
  },
  share: {
    title: 'Share it in a tap',
    message: 'Read it over, then open it in LinkedIn or X.',
  },
  audioStatement: 'Audio leaves your phone only when you choose to use it.',
  audioDetail:
    'It goes to OpenAI to be transcribed and written up. No account, and we keep no copy.',
  progress: 'Step {{step}} of {{stepCount}}',
  next: 'Next',
  allowMicrophone: 'Allow microphone',
} as const;
