import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { ContactsResult, Invitation, PhoneContact } from './contacts.types';
import { composeEmail } from './email';
import { shareText } from './sharing';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

/** Reads the contacts that have a phone number or an e-mail address, sorted by name. */
export async function loadContacts(shouldAsk: boolean): Promise<ContactsResult> {
  const { granted } = await (shouldAsk ? requestPermissionsAsync() : getPermissionsAsync());
  if (!granted) return { access: 'denied' };
  const details = await Contact.getAllDetails(FIELDS);
  const contacts = details.flatMap(({ id, fullName, phones, emails }): PhoneContact[] => {
    const phoneNumber = phones?.[0]?.number;
    const address = phoneNumber || emails?.[0]?.address;
    if (!address) return [];
    return [{ id, name: fullName || address, channel: phoneNumber ? 'sms' : 'email', address }];
  });
  return { access: 'granted', contacts: contacts.sort((a, b) => a.name.localeCompare(b.name)) };
}

/** Opens the system's composers. Resolves to false if the user cancelled the text. */
export async function sendInvitation(
  contacts: PhoneContact[],
  invitation: Invitation,
): Promise<boolean> {
  const listAddresses = (channel: PhoneContact['channel']) =>
    contacts.filter((contact) => contact.channel === channel).map(({ address }) => address);
  const phoneNumbers = listAddresses('sms');
  const emailAddresses = listAddresses('email');
  if (phoneNumbers.length > 0 && !(await sendText(phoneNumbers, invitation.message))) return false;
  if (emailAddresses.length > 0) await composeEmail(emailAddresses, invitation);
  return true;
}

async function sendText(phoneNumbers: string[], message: string): Promise<boolean> {
  if (!(await isAvailableAsync())) {
    await shareText(message);
    return true;
  }
  const { result } = await sendSMSAsync(phoneNumbers, message);
  return result !== 'cancelled';
}
