export const pro = {
  title: 'Batnap Pro',
  badge: 'Pro',
  terms: 'One purchase, no subscription, shared with your family.',
  devices: 'Works on your iPhone, iPad and Mac.',
  bats: 'Four more bats: Plush, Luna, Count and Zar',
  features: {
    focus: {
      title: 'Focus timer',
      description: 'Sessions that fit your window and calendar',
    },
    burn: {
      title: 'Burn prediction',
      description: 'Learns your pace and warns you in time',
    },
    accounts: {
      title: 'Multiple accounts',
      description: 'See at a glance which one is free',
    },
    sync: {
      title: 'iCloud sync and Mac companion',
      description: 'Your Mac detects each window for you',
    },
    cost: {
      title: 'Cost per model',
      description: 'At API prices. Needs the Mac companion',
    },
  },
  buy: 'Buy for {{price}}',
  buying: 'Purchasing…',
  loadingPrice: 'Loading price…',
  priceUnavailable:
    'Couldn’t get the price from the App Store. Check your connection.',
  restore: 'Restore purchase',
  restoring: 'Restoring…',
  outcome: {
    pending:
      'Waiting for approval. Pro unlocks by itself once the purchase is approved.',
    notOwned:
      'Nothing to restore. This Apple Account hasn’t bought Batnap Pro.',
    owned: 'Your purchase is up to date.',
    error: {
      buy: 'The purchase didn’t go through. {{message}}',
      restore: 'Couldn’t restore. {{message}}',
    },
  },
  unlocked: 'Batnap Pro is unlocked',
  lost: 'Pro has ended. Your data is kept.',
  status: {
    owned: 'Unlocked. Thank you!',
    notOwned: 'Focus, analytics, accounts, sync and four more bats',
    upgrade: 'Get Batnap Pro',
  },
} as const;
