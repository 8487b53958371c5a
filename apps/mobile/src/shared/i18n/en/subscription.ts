export const paywall = {
  title: 'Talk for a minute.\nPost every day.',
  benefits: [
    'Posts for LinkedIn and X from your voice',
    'Written in your words, with your facts',
    'No account and no tracking',
  ],
  plansLabel: 'Plans',
  loading: 'Loading plans',
  plans: {
    weekly: { name: 'Weekly', period: 'per week' },
    monthly: { name: 'Monthly', period: 'per month' },
    yearly: { name: 'Yearly', period: 'per year' },
  },
  trialBadge: '3-day free trial',
  currentBadge: 'Your plan',
  trialTerms: 'Free for 3 days, then {{price}} {{period}}.',
  paidTerms: '{{price}} {{period}}.',
  renewalTerms: 'Renews until you cancel in your store account.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  unreachable: {
    title: "We can't reach the store",
    message: 'Check your connection and try again.',
  },
  purchased: "You're all set",
  restored: 'Your plan is restored',
  notices: {
    pending: 'Your purchase is waiting for approval. Recording unlocks as soon as it clears.',
    failed: "The store couldn't complete the purchase. Check your payment method and try again.",
    nothingToRestore: 'We found no active plan on this store account.',
    restoreFailed: "We couldn't reach the store to restore your plan. Please try again.",
  },
} as const;

export const subscription = {
  planName: '{{name}} plan',
  noPlan: 'No plan',
  badges: { trial: 'Trial', active: 'Active', expired: 'Expired' },
  details: {
    trial: 'Trial ends {{date}}',
    active: 'Recording and writing are unlocked',
    expired: 'Your posts are still yours to edit and share',
    none: 'Choose a plan to record and write posts',
  },
  manage: 'Manage subscription',
  manageFailed: "We couldn't open the store. Please try again.",
  seePlans: 'See plans',
  changePlan: 'Change plan',
} as const;
