export const legal = {
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'What stays on your phone',
        body: 'Your posts, transcripts, versions and settings are stored only on this phone and are left out of its cloud backups. A recording stays until it is transcribed or you discard it. There is no account, no analytics and no advertising.',
      },
      {
        heading: 'What you choose to send',
        body: 'Audio leaves your phone only when you tap Use recording or confirm a spoken instruction. To write a post, the app sends the transcript, the post settings, any instruction, the post being rewritten and what you entered under Your voice.',
      },
      {
        heading: 'Who handles it',
        body: "It passes through our server to OpenAI, which transcribes it and writes the post. OpenAI may hold it for up to 30 days to check for abuse. We keep no copy, and it never appears in our server's logs.",
      },
      {
        heading: 'What our server keeps',
        body: 'Only request counters, which limit misuse and last a day at most. They hold no content, no network address and no device identifier.',
      },
      {
        heading: 'Payments and sharing',
        body: "Apple or Google handles your payment, and we never see your payment details. When you share a post, it is copied to your clipboard and passed to LinkedIn, X or the app you pick, under that service's own policy.",
      },
      {
        heading: 'Taking or deleting your data',
        body: 'Export your posts from History at any time. Delete all data, in Settings, erases everything that Utterpost stored on this phone. So does removing the app.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Plans and renewal',
        body: 'Recording and writing posts need a weekly, monthly or yearly plan. Your store account is charged the price shown, and the plan renews automatically unless you cancel at least 24 hours before the period ends.',
      },
      {
        heading: 'The free trial',
        body: 'Your first weekly plan starts with 3 free days if the store finds you eligible, then renews at the weekly price. Monthly and yearly plans start at once.',
      },
      {
        heading: 'Cancelling and refunds',
        body: 'Cancel in your store account, and keep access until the period ends. Deleting the app or its data does not cancel a plan. Refunds are handled by Apple or Google. Without a plan you can still read, edit, copy, share and export your posts.',
      },
      {
        heading: 'Your posts',
        body: 'What you say and what Utterpost writes from it belong to you. AI can mishear or make mistakes, so read a post before you publish it. You are responsible for what you publish.',
      },
      {
        heading: 'Fair use',
        body: "Don't record other people without their consent, or use Utterpost for anything unlawful or abusive. We limit how many requests can be made in a minute and in a day, and the service may sometimes be unavailable.",
      },
      {
        heading: 'Other services',
        body: 'Utterpost is not affiliated with LinkedIn or X. The terms of the store where you got the app also apply.',
      },
    ],
  },
} as const;
