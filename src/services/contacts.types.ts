/** A contact with the one address that an invitation goes to. It never leaves the device. */
export interface PhoneContact {
  id: string;
  name: string;
  channel: 'sms' | 'email';
  address: string;
}

export type ContactsResult =
  { access: 'granted'; contacts: PhoneContact[] } | { access: 'denied' | 'unavailable' };

export interface Invitation {
  subject: string;
  message: string;
}
