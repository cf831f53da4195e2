import { RESTORE_WINDOW_DAYS } from './limits';

interface PrivacySection {
  title: string;
  paragraphs: string[];
}

/** The text of the app's Privacy screen and of the server's /privacy page. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'What Gable stores',
    paragraphs: [
      'Gable’s server stores your name, email address, a hash of your password, the names of your signed-in devices, and the records and files that you add. Its logs hold the IP address of each request.',
      'Your phone keeps a copy of your records so that they work offline. Signing out removes it.',
    ],
  },
  {
    title: 'Who can see it',
    paragraphs: [
      'The members of a home see everything in that home, and its owner sees their email addresses. Anyone with a project’s share link sees that project and the service history of its items, and nothing else.',
      'Records are encrypted on their way to the server, but not end to end, so whoever runs the server can read them. Gable’s emails pass through that operator’s mail provider. Gable has no ads and no analytics of its own.',
    ],
  },
  {
    title: 'Scanning',
    paragraphs: [
      'Text is read on your phone by Google’s ML Kit, which also reads QR codes on Android. Your images and their text aren’t sent to Google. ML Kit does send Google usage and performance metrics, such as the phone’s model, the app’s version and how long a scan took.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      `A deleted record can be restored for ${RESTORE_WINDOW_DAYS} days, and is then erased with its files. Deleting a home erases it right away.`,
      'To delete your account, open Gable, tap the account button on Homes and cars, then Delete account. If you’ve lost your phone, sign in on another one with an emailed link first.',
      'That erases your profile and the homes that you own. What you added to other people’s homes stays with them. Any backups that the operator made keep their copy until they’re deleted.',
    ],
  },
];
