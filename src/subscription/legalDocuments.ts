interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

const TERMS: LegalDocument = {
  title: 'Terms',
  summary: 'Throwprint is free to use. PRO is an optional purchase.',
  sections: [
    {
      heading: 'Using Throwprint',
      body: 'You may use the app on the devices that your store account allows. Your videos and results belong to you. Film other people only with their permission.',
    },
    {
      heading: 'Buying PRO',
      body: 'PRO is a monthly or yearly subscription, or a single lifetime purchase. The App Store or Google Play takes the payment, at the price shown before you confirm. That store’s own terms also apply.',
    },
    {
      heading: 'Free trial',
      body: 'Your store decides whether you can have a trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
    },
    {
      heading: 'Renewing and cancelling',
      body: 'A subscription renews automatically unless you cancel at least 24 hours before the current period ends. To cancel, open Settings and choose Manage subscription. You keep PRO for the time you have paid for. Deleting the app or buying Lifetime does not cancel a subscription.',
    },
    {
      heading: 'Refunds',
      body: 'Ask the store that you bought from. A refund ends PRO. Nothing in these terms limits your legal rights as a consumer.',
    },
    {
      heading: 'When PRO ends',
      body: 'Every round, video and game stays on your phone. PRO features lock until you subscribe again.',
    },
    {
      heading: 'Measurements and advice',
      body: 'Measurements are estimates made from video. Tips and drills are for practice and are not medical advice. Stop if throwing hurts, and keep people and your phone clear of the board.',
    },
  ],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary:
    'Your data stays on your phone. No account, no uploads, no tracking and no ads.',
  sections: [
    {
      heading: 'What is stored',
      body: 'Your videos, the body positions found in them, your rounds, games, settings and PRO status are stored in the app on this phone. We cannot see any of it.',
    },
    {
      heading: 'Camera',
      body: 'The camera is on only while you set up and record. Video is analysed on this phone. No sound is recorded, and the app does not ask for your location, contacts or photos.',
    },
    {
      heading: 'Purchases',
      body: 'The App Store or Google Play handles payment under its own privacy policy. It tells the app which plan you have, and never your payment details.',
    },
    {
      heading: 'Reminders',
      body: 'Reminders are off until you turn them on. Your phone schedules them, and no server is involved.',
    },
    {
      heading: 'Sharing',
      body: 'A video or data package leaves the app only when you export it, and goes only where you send it.',
    },
    {
      heading: 'Backups',
      body: 'Your data is left out of cloud backups, so it does not move to a new phone. You can restore PRO there from your store account.',
    },
    {
      heading: 'Deleting your data',
      body: 'Delete all data, in Settings, removes everything except your PRO status and the number of free auto-trims you have used. Deleting the app removes those too.',
    },
  ],
};

export const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY };
