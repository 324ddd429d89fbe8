import { Linking } from 'react-native';

import type { Invitation } from './contacts.types';

/** Opens the mail app with `recipients` in Bcc, so that they do not see each other. */
export async function composeEmail(
  recipients: string[],
  { subject, message }: Invitation,
): Promise<void> {
  const query = Object.entries({ bcc: recipients.join(','), subject, body: message })
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  await Linking.openURL(`mailto:?${query.join('&')}`);
}
