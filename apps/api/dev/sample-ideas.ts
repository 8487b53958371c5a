/** What the fake generator cannot derive from a transcript. */
export interface PostExtras {
  /** Rewordings of the transcript's first sentence, starting with that sentence itself. */
  openings: string[];
  callToAction: string;
  hashtags: string[];
  emoji: string[];
}

interface SampleIdea extends PostExtras {
  /** Identifies the idea even after the user has corrected its transcript. */
  keyPhrase: string;
  /** Ordered so that any leading sentences, followed by the last one, read as a whole. */
  transcript: string;
}

export const SAMPLE_IDEAS: SampleIdea[] = [
  {
    keyPhrase: 'doubled our price',
    transcript:
      "Okay, idea for a post. So, we doubled our price last month, and only 3 of our 140 customers cancelled. Um, I had postponed it for a year. I was, like, convinced that half of them would walk. I even had the apology email drafted. And, you know, the three who left were the ones who filed the most support tickets. One customer wrote back to say she'd always wondered how we stayed in business. Honestly, that one stung. We'd been at $19, sorry, $29 a month since launch, a number I picked in an afternoon. The product got better every month and the price, uh, never moved. Now we can afford a second engineer. Sales calls are easier too, because nobody asks what the catch is. I mean, I spent a year protecting people from a change that most of them barely noticed. We've put a pricing review on the calendar every six months, so it can't slide again. So, the only person who considered us expensive was me. Yeah, that's it.",
    openings: [
      'We doubled our price last month, and only 3 of our 140 customers cancelled.',
      'Twice the price, 140 customers, and only 3 cancelled.',
      'Only 3 of our 140 customers cancelled when we doubled our price.',
    ],
    callToAction: 'What happened when you last raised your price?',
    hashtags: ['Pricing', 'SaaS', 'Founders', 'Bootstrapping', 'BuildInPublic'],
    emoji: ['📈', '😬', '💬', '🛠️', '📞', '🪞'],
  },
  {
    keyPhrase: 'status meeting',
    transcript:
      "Right, quick thought for a post. So, we eliminated our Monday status meeting six weeks ago, and nobody has asked for it back. It took, um, nine people an hour every week. Most of that hour was, like, waiting for your turn to talk. Now everyone writes three lines by ten o'clock: done, next and stuck. Reading all of them takes me five, sorry, four minutes. And, you know, the surprise was who started speaking up. Our quietest engineer writes the sharpest updates on the team. She flagged a billing bug in the second week that, uh, would never have come up on a call. Honestly, I do miss the small talk. So, we kept Friday lunch, with no agenda. I mean, I don't know whether this would hold at fifty people, and we still get on a call when something is really stuck. The difference is that the call has two people on it, and both of them need to be there. Basically, the meeting was primarily there to make me feel informed. Anyway, something like that.",
    openings: [
      'We eliminated our Monday status meeting six weeks ago, and nobody has asked for it back.',
      'Nobody has asked for the Monday status meeting we eliminated.',
      'Six weeks after we eliminated our status meeting, nobody has asked for it back.',
    ],
    callToAction: 'Which meeting would your team never miss?',
    hashtags: ['Meetings', 'AsyncWork', 'Leadership', 'Management', 'RemoteWork'],
    emoji: ['🗓️', '⏳', '✍️', '🐛', '🥪', '💡'],
  },
  {
    keyPhrase: 'proposal',
    transcript:
      "Okay, I want to post about this. So, I lost a $40,000 project because my proposal was too comprehensive. It ran to, um, 32 pages. The consultant who won sent two. I only know because I, like, called the client and asked. She said mine looked like a lot of work, and she meant for her. Honestly, she never got past page four. The price was on page 28, sorry, 29. And, you know, I had spent a whole weekend on that document. So, now I send one page: their problem in their own words, what I'll do first, and what it costs. I've sent five of those since March and, uh, won three. I mean, that's a small sample, and some of it may be luck. But every one of the five replied within two days, which had never happened before. Writing one page takes me longer than I expected, because I have to decide what matters before they do. Basically, the additional pages were there to reassure me. Yeah, that's the idea.",
    openings: [
      'I lost a $40,000 project because my proposal was too comprehensive.',
      'One comprehensive proposal cost me a $40,000 project.',
      'My proposal was so comprehensive that it lost me a $40,000 project.',
    ],
    callToAction: 'How long was the last proposal you said yes to?',
    hashtags: ['Consulting', 'Proposals', 'Freelancing', 'Sales', 'SmallBusiness'],
    emoji: ['📄', '📞', '😅', '✂️', '📬', '🎯'],
  },
];

const GENERIC_EXTRAS: PostExtras = {
  openings: [],
  callToAction: 'When did you last run into this?',
  hashtags: ['Work', 'Ideas', 'Lessons', 'Founders', 'BuildInPublic'],
  emoji: ['💡', '📝', '🔍', '🎯'],
};

export function findPostExtras(transcript: string): PostExtras {
  return SAMPLE_IDEAS.find(({ keyPhrase }) => transcript.includes(keyPhrase)) ?? GENERIC_EXTRAS;
}
