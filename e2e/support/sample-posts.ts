import type { Post } from '@/features/posts/post.model';

const HOUR_MS = 60 * 60 * 1000;

export const SETTINGS: Post['settings'] = {
  platform: 'linkedin',
  tone: 'friendly',
  style: 'insight',
  length: 'medium',
  emoji: 'none',
  hashtagCount: 2,
  callToAction: true,
  language: 'auto',
};

export const TRANSCRIPT =
  'So we raised our prices last month, thirty percent, and I was sure everyone would leave. I put it off for a year. And, um, out of 140 customers, two left. Two. And three actually wrote back to ask what took us so long.';

export const POST_TEXT = `We raised our prices 30%. Two customers left.

I had put it off for a year, sure that everyone would go. Out of 140, two did. Three wrote back to ask what took us so long.

The year of waiting cost far more than the two who left.

What decision are you putting off?

#pricing #founders`;

export const GERMAN_TEXT =
  'Unsere Kraftfahrzeughaftpflichtversicherungsbedingungen hat niemand gelesen.\n\nAlso haben wir die Datenschutzgrundverordnungsumsetzungsrichtlinie auf eine Seite gekürzt.\n\n#Unternehmensnachfolgeberatung';
export const JAPANESE_TEXT =
  '価格を30%上げました。解約したのは140社のうち2社だけです。一年間ずっと先延ばしにしていました。全員が離れると思い込んでいたからです。ところが3社からは「なぜもっと早く上げなかったのか」と返信がありました。待っていた一年のほうが、ずっと高くつきました。あなたが先延ばしにしている決断は何ですか？';
export const ARABIC_TEXT =
  'رفعنا أسعارنا بنسبة 30%. غادر عميلان فقط.\n\nأجّلت القرار سنة كاملة، وكنت متأكدًا أن الجميع سيغادر. من بين 140 عميلًا، غادر اثنان.\n\n#التسعير';

export function createPost({
  hoursAgo = 0,
  ...fields
}: Partial<Post> & { hoursAgo?: number } = {}): Post {
  const createdAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
  const platform = fields.platform ?? 'linkedin';
  return {
    id: `post-${hoursAgo}`,
    transcript: TRANSCRIPT,
    text: POST_TEXT,
    platform,
    settings: { ...SETTINGS, platform },
    status: 'draft',
    version: 1,
    createdAt,
    updatedAt: createdAt,
    sharedTo: [],
    previousVersions: [],
    unverifiedValues: [],
    ...fields,
  };
}

export function createHistory() {
  return [
    createPost({ status: 'shared' }),
    createPost({ hoursAgo: 1, platform: 'x', text: 'A year of waiting cost more than the churn.' }),
    createPost({ hoursAgo: 50, text: 'The best hire I made never sent a CV.' }),
    createPost({
      hoursAgo: 75,
      platform: 'x',
      status: 'shared',
      text: 'Ship the boring version first.',
    }),
    createPost({
      hoursAgo: 99,
      status: 'shared',
      text: 'Three questions I ask on every first call',
    }),
    createPost({ hoursAgo: 280, status: 'shared', text: 'I cancelled every Friday meeting.' }),
  ];
}
