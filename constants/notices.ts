export const DISCLAIMER =
  'Daylark keeps records. It is not a medical service: it does not diagnose, assess treatments, or recommend medications or supplements. For any health concern, talk to a qualified professional.';

export const STAYS_ON_PHONE =
  'Your records and photos stay on this phone. There is no account, and nothing is sent to us. They leave only when you share a PDF.';

export const BACKUPS =
  'Your phone’s own backup includes your records, if you have it on. On iPhone it includes photos too. On Android, photos are kept out of the cloud backup, because past 25 MB it would stop saving your records as well; from Android 12, a direct transfer to a new phone brings them along.';

export const NOTIFICATIONS_OFF = 'Notifications off in system settings';

export const RENEWAL =
  'Payment is charged to your store account. The plan renews at the end of each period, at the price the store shows, unless you cancel there at least 24 hours before.';

export type Page = { title: string; parts: { heading: string; text: string }[] };

export const LEGAL_PAGES = {
  terms: {
    title: 'Terms of use',
    parts: [
      { heading: 'What Daylark is', text: DISCLAIMER },
      {
        heading: 'Your records',
        text: 'What you log is yours. It is kept only on your phone, so we cannot recover it if the phone is lost or the app is removed without a backup.',
      },
      { heading: 'Daylark Plus', text: `Plus is a monthly or annual subscription. ${RENEWAL}` },
      {
        heading: 'When Plus ends',
        text: 'The paid views lock again, and everything you logged stays. Refunds are handled by the store you bought from, whose standard license terms also apply.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    parts: [
      { heading: 'We collect nothing', text: `${STAYS_ON_PHONE} Daylark has no ads or analytics.` },
      {
        heading: 'The store',
        text: 'Daylark asks the App Store or Google Play for prices and for the state of your subscription. Nothing you log is part of that.',
      },
      {
        heading: 'Camera and reminders',
        text: 'Meal photos are stored without their location. Reminders are made on the phone and show a routine’s title and your child’s name, which may appear on the lock screen.',
      },
      { heading: 'Backups', text: BACKUPS },
      {
        heading: 'Deleting',
        text: 'In Settings you can delete one child or all data. That cannot reach a PDF you already shared, or a backup your phone already made.',
      },
    ],
  },
} satisfies Record<string, Page>;
