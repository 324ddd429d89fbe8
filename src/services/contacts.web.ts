import type { ContactsResult } from './contacts.types';

/** A browser has no address book. */
export async function loadContacts(): Promise<ContactsResult> {
  return { access: 'unavailable' };
}

export async function sendInvitation(): Promise<boolean> {
  return false;
}
