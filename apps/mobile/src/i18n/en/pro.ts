export const pro = {
  badge: 'Pro',
  features: {
    startLine: {
      name: 'Smart Start Line',
      unlock: 'Unlock Smart Start Line',
      summary: 'Ping both ends for the favoured end, distance to the line and time to burn.',
      benefits: [
        'Line bias in degrees and metres',
        'Time to burn at your current speed',
        'A report on every start',
      ],
    },
    debrief: {
      name: 'Full debrief',
      unlock: 'Unlock the full debrief',
      summary: 'See everything that cost you time, and what to do about it.',
      benefits: [
        'Losses at the start, the marks and the laylines',
        'Habits that show over a whole sail',
        'One thing to practise, with a drill',
      ],
    },
    coach: {
      name: 'Coach',
      unlock: 'Unlock the coach',
      summary: 'Ask about any sail and get answers from your own numbers.',
      benefits: ['Ask about any race, leg or manoeuvre', 'Answers that agree with your debrief'],
    },
    sync: {
      name: 'Sync and backup',
      unlock: 'Unlock sync',
      summary: 'Every sail safe, and on all your devices.',
      benefits: [
        'Automatic backup of tracks, boats and polars',
        'Share an account with your coach or crew',
      ],
    },
    marine: {
      name: 'Waves and current',
      unlock: 'Unlock waves and current',
      summary: 'See how the water moved you around the course.',
      benefits: [
        'Modelled wave height and current',
        'A drift diagram against your track',
        'Metres gained or lost on each leg',
      ],
    },
    replay: {
      name: 'Replay',
      unlock: 'Unlock Replay',
      summary: 'Sail the whole track again, with the instruments running.',
      benefits: [
        'Scrub to any moment, or play it fast',
        'Speed, VMG and wind angle as they happened',
      ],
    },
    compare: {
      name: 'Compare and fleets',
      unlock: 'Unlock Compare',
      summary: 'Put two sails or a whole fleet side by side, and see who was faster and why.',
      benefits: [
        'Speed at every wind angle, tacks and gybes',
        'Every boat’s place and gains, leg by leg',
        'Fleet replay with a live leaderboard',
      ],
    },
    progress: {
      name: 'Progress',
      unlock: 'Unlock Progress',
      summary: 'Find out whether you are getting faster, and in which breeze.',
      benefits: [
        'Your % polar over time in each wind band',
        'Your best sail in each condition',
        'A heatmap of every venue you sail',
      ],
    },
  },
  upgrade: {
    title: 'Upgrade to Pro',
    alsoIncluded: 'Also in Pro',
    loadingOffers: 'Asking the store for prices…',
    plan: { month: 'Monthly', year: 'Yearly' },
    price: { month: '{{price}} a month', year: '{{price}} a year' },
    subscribe: 'Subscribe for {{price}}',
    signIn: 'Sign in to subscribe',
    signInReason: 'Pro belongs to your account, so it works on all your devices.',
    restore: 'Restore purchase',
    renewalTerms:
      'Renews automatically at {{price}}, charged to your store account, unless you cancel there at least 24 hours before the period ends. Recording is always free.',
  },
  welcome: {
    title: 'Welcome to Pro',
    message: 'Every Pro feature is now unlocked.',
  },
  outcomes: {
    pro: 'Pro is active on this account.',
    noSubscription: 'The store has no active Pro subscription for you.',
    cancelled: 'Purchase cancelled. You have not been charged.',
    pending: 'The store is waiting for your payment to be approved. Pro starts once it is.',
    unconfirmed:
      'Your payment went through. Pro starts as soon as Luffline’s server can be reached.',
  },
  errors: {
    storeUnavailable: 'The store cannot be reached. Check your connection and your store account.',
    purchaseRejected:
      'The store did not complete the purchase. You are still on Free, with all your sails.',
    alreadyOwned: 'Your store account already has Pro. Choose Restore purchase.',
  },
};
