import { RETENTION_DAYS } from '@advent/domain/limits';
import {
  BACKUP_RETENTION_DAYS,
  IDLE_DRAFT_DAYS,
  UNREFERENCED_MEDIA_DAYS,
} from '../retention/retention-periods';
import type { LegalDocument } from './legal-document';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  introduction: 'A calendar is between two people. Here is what we hold to deliver it, and when it goes.',
  highlights: [
    'No accounts, e-mail addresses or passwords',
    'No ads, analytics or third-party tracking',
    `Deleted ${RETENTION_DAYS} days after the last door, unless it is kept`,
  ],
  sections: [
    {
      heading: 'If you make a calendar',
      paragraphs: [
        'We store what you put in it: the title, the name you give the recipient, the schedule and time zone, and each door’s words, photos, drawings, voice notes and places. Drafts are stored too, as soon as your phone is online. We remove the location and camera details from every photo.',
        'The app makes a random key on your phone, and that key is all we know you by. We store only a one-way fingerprint of it, and of the answer to your secret question, so we cannot look either up for you.',
        'When you search for a place, your phone asks Apple’s or Google’s map service. We receive only the place you choose. Notifications are made on your phone, without a push service.',
      ],
    },
    {
      heading: 'If you receive a calendar',
      paragraphs: [
        'We store when you open a door, scratch a card or use a coupon, along with your reactions and replies. The person who made the calendar sees your opens, reactions, replies and used coupons.',
        'If the calendar has a secret question, one cookie remembers that you answered it. If you keep the calendar, your browser saves your keep code and we store a fingerprint of it. Song and map links lead to other sites, which hear from you only when you tap them.',
      ],
    },
    {
      heading: 'Who can see a calendar',
      paragraphs: [
        'Anyone who has its link, and the answer if there is a secret question, can open the doors that have unlocked. We ask search engines not to list it. We never sell a calendar or use it for advertising.',
        'Calendars are not end-to-end encrypted, so the people who run this service are able to read them, for example to look into a report. A report stores the reason you write and nothing about you.',
      ],
    },
    {
      heading: 'Payments',
      paragraphs: [
        'Apple or Google takes the payment, and we never see your name or card. The store receives the calendar’s random number. We record the store’s transaction number, what was bought, when, and for which calendar and key.',
      ],
    },
    {
      heading: 'When things are deleted',
      paragraphs: [
        `A sent calendar is deleted ${RETENTION_DAYS} days after its last door, or after it was sent if that is later. A kept calendar stays until everyone who kept it has deleted it. A draft is deleted from our server after ${IDLE_DRAFT_DAYS} days without a change, and a photo or recording that no door uses after ${UNREFERENCED_MEDIA_DAYS} days.`,
        `Deleted things can remain in our backups for up to ${BACKUP_RETENTION_DAYS} more days. After that, all we have is the record of the purchase, the calendar’s random number, and fingerprints of its maker’s key and of its link, so that the link can say that the calendar has ended.`,
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can delete one calendar in the app, or all your data in Settings. A copy that the recipient has already kept stays theirs, and they can delete it with their keep code. The album can be saved at any time before a calendar ends.',
      ],
    },
    {
      heading: 'Server logs',
      paragraphs: [
        'Our server uses your network address for a short time to limit how fast requests can arrive. Its logs hold no keys, links or calendar contents.',
      ],
    },
  ],
};
