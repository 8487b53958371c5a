export const postSettings = {
  title: 'Post settings',
  platform: 'Platform',
  tone: 'Tone',
  tones: {
    professional: 'Professional',
    friendly: 'Friendly',
    bold: 'Bold',
    witty: 'Witty',
    inspirational: 'Inspirational',
  },
  style: 'Style',
  styles: { story: 'Story', list: 'List', insight: 'Insight', 'how-to': 'How-to' },
  length: 'Length · about {{target, number}} characters',
  lengths: { short: 'Short', medium: 'Medium', long: 'Long' },
  emoji: 'Emoji',
  emojiLevels: { none: 'None', few: 'Few', many: 'Many' },
  hashtags: 'Hashtags',
  fewerHashtags: 'Fewer hashtags',
  moreHashtags: 'More hashtags',
  callToAction: 'Call to action',
  language: 'Language',
  matchSpeech: 'Match speech',
  searchLanguages: 'Search languages',
  noLanguage: 'No language by that name',
} as const;

export const settings = {
  title: 'Settings',
  privacy: 'Privacy',
  privacyStatement:
    'No account and no analytics. Your history is stored only on this phone. What you choose to send (audio, a post to rewrite, your voice settings) passes through our server to OpenAI, which may hold it up to 30 days to check for abuse. We keep no copy.',
  readPrivacyPolicy: 'Read the privacy policy',
  deleteAllData: 'Delete all data',
  deleteAllDataTitle: 'Delete all data?',
  deleteAllDataMessage:
    "This erases your posts, recording and settings from this phone, and can't be undone. It does not cancel your plan.",
  deleteAllDataConfirm: 'Delete everything',
  version: 'Utterpost {{version}}',
} as const;

export const writingProfile = {
  title: 'Your voice',
  intro: 'All optional. Kept on this phone, and sent along when a post is written.',
  summary: {
    empty: 'Set up',
    configured: 'On',
    samples_one: '{{count}} sample',
    samples_other: '{{count}} samples',
  },
  keywords: {
    title: 'Names and terms to spell right',
    hint: 'People, products and jargon that get misheard.',
    add: 'Add',
    addLabel: 'Add a name or term',
    inputLabel: 'Name or term',
    placeholder: 'Separate several with commas',
    remove: 'Remove {{keyword}}',
    'too-long': 'Keep each one to {{keywordLength}} characters.',
    'too-many': 'You can keep up to {{keywordCount}}. Remove one first.',
  },
  samples: {
    title: 'Posts that sound like you · {{sampleCount}} of {{limit}}',
    hint: 'Used for style only. Their facts stay out of your posts.',
    add: 'Add a post',
    editTitle: 'Sample post',
    placeholder: 'Paste a post that you wrote and liked',
    remove: 'Remove',
    removed: 'Sample removed',
  },
  guidelines: {
    title: 'Always keep in mind',
    placeholder: 'For example: British spelling. I write for first-time founders.',
  },
  spokenLanguage: 'I speak',
  detectLanguage: 'Detect automatically',
} as const;
