import { RETENTION_DAYS } from '@advent/domain/limits';
import type { LegalDocument } from './legal-document';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms',
  introduction: 'What you can expect from us, and what we ask of you, when you make or open a calendar.',
  highlights: [
    'Making a calendar is free',
    'You pay once to send it, with no subscription',
    'Your words and photos stay yours',
  ],
  sections: [
    {
      heading: 'What you buy',
      paragraphs: [
        `Sending is a one-time purchase for one calendar. It gives you a private link that works until ${RETENTION_DAYS} days after the last door, or after you send it if that is later.`,
        'Keeping is a second, optional purchase for one calendar. It removes the deletion date for as long as this service runs, and lets you offer the recipient a copy of their own. Once they have kept it, deleting yours leaves theirs.',
        'If a payment arrives for a calendar that cannot use it, it becomes a credit, and your next purchase of the same kind uses it first.',
      ],
    },
    {
      heading: 'Refunds',
      paragraphs: [
        `Apple and Google handle payments and refunds under their own terms. If a purchase to keep a calendar is refunded, the calendar gets a deletion date again, for both of you, at least ${RETENTION_DAYS} days away. A refunded credit can no longer be used.`,
      ],
    },
    {
      heading: 'Your link and your codes',
      paragraphs: [
        'There are no accounts. The recovery code in Settings is the way back to your calendars on a new phone, and the keep code is the way back to a recipient’s copy. Store them somewhere safe: we cannot replace a lost code, and anyone who has one can use it.',
      ],
    },
    {
      heading: 'What goes behind the doors',
      paragraphs: [
        'What you add stays yours. You allow us to store it, resize it and show it to whoever has your link, and nothing more. Coupons and invitations are promises between the two of you; we are not part of them.',
        'Add only what you have the right to share. Do not use a calendar to harass, threaten or deceive anyone, to share intimate pictures without consent, or for anything unlawful. Sexual content involving children is never tolerated.',
      ],
    },
    {
      heading: 'Reports',
      paragraphs: [
        'Every calendar has a link to report it. We may take down a calendar that breaks these terms, which deletes it for both sides even if it was kept.',
      ],
    },
    {
      heading: 'If something goes wrong',
      paragraphs: [
        'We cannot promise that the service is never interrupted, so save the album of any calendar that you would hate to lose. Nothing here limits the rights that consumer law gives you.',
      ],
    },
  ],
};
