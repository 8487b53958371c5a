import type { EvaluationCase } from './evaluation-case.js';

const TRANSCRIPT =
  "So, um, we started phoning every new customer in their first week. It's about thirty calls a month. Most of them, like, hadn't found the import button, which we thought was obvious. We moved it to the first screen and the calls got really boring, which is great.";

const EDITED_POST =
  'We initiated a practice of phoning every new customer during their first week, approximately 45 calls a month.\n\nThe majority had not located the import button, which we considered obvious.\n\nMarta relocated it to the first screen. The calls subsequently became boring, which is great.';

const REVISION = { transcript: TRANSCRIPT, currentText: EDITED_POST };

/** Model-written requests that use `currentText`, `instruction` or `writingProfile`. */
export const REVISION_CASES: EvaluationCase[] = [
  {
    name: 'shortens without undoing an edit',
    ...REVISION,
    instruction: 'Make it shorter.',
    required: [/import button/i],
    forbidden: [/thirty|30/i],
    maxLength: 240,
  },
  {
    name: 'changes the opening',
    ...REVISION,
    instruction: 'Give it a stronger opening.',
    required: [/45/, /Marta/],
    forbidden: [/^We initiated/],
  },
  {
    name: 'uses plainer words',
    ...REVISION,
    instruction: 'Use plainer words.',
    required: [/45/, /Marta/],
    forbidden: [/initiated|approximately|subsequently/i],
  },
  {
    name: 'returns to the spoken wording',
    ...REVISION,
    instruction: 'Stay closer to what I said.',
    required: [/started phoning/i, /45/],
  },
  {
    name: 'keeps edited facts in a fresh version',
    ...REVISION,
    settings: { style: 'story' },
    required: [/45/, /Marta/],
    forbidden: [/^We initiated/],
  },
  {
    name: 'spells a misheard name as the keywords do',
    transcript:
      'At zen trick we, uh, moved our training jobs to cube flow, and the nightly run finally finishes before breakfast.',
    writingProfile: { keywords: ['Zentrik', 'Kubeflow', 'ARR'] },
    required: [/Zentrik/, /Kubeflow/],
    forbidden: [/ARR/],
  },
  {
    name: 'takes style but no fact from sample posts',
    transcript: TRANSCRIPT,
    settings: { hashtagCount: 0 },
    writingProfile: {
      samplePosts: [
        'opened the lisbon office today. 14 desks. one kettle.\n\nwe will need another kettle.',
        'hit $2m arr. went home early.',
      ],
    },
    required: [/^[^A-Z]/],
    forbidden: [/lisbon|kettle|14|2m/i],
  },
  {
    name: 'follows standing guidelines',
    transcript: TRANSCRIPT,
    settings: { hashtagCount: 0 },
    writingProfile: { guidelines: 'Say "members", never "customers".' },
    required: [/member/i],
    forbidden: [/customer/i],
  },
];
