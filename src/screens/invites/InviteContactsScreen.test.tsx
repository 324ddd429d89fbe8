import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

import { apiMock } from '../../testing/apiMock';
import { buildInviteLink } from '../../testing/chats';
import { buildChat, CHAT_ID } from '../../testing/messages';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { InviteContactsScreen } from './InviteContactsScreen';

jest.mock('expo-sms', () => ({
  isAvailableAsync: async () => true,
  sendSMSAsync: jest.fn(async () => ({ result: 'sent' })),
}));

const MESSAGE = 'Join “Friday crew” on Emcee: https://emcee.test/join/K7QM2XWD';
const CONTACTS = [
  { id: '1', fullName: 'Zoé', phones: [{ number: '+33600000001' }], emails: [] },
  { id: '2', fullName: 'Omar', phones: [{ number: '+33600000002' }], emails: [] },
  { id: '3', fullName: 'Ada', phones: [], emails: [{ address: 'ada@example.com' }] },
  { id: '4', fullName: 'No address', phones: [], emails: [] },
];

function renderContacts({ granted }: { granted: boolean }) {
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted } as never);
  jest.mocked(Contact.getAllDetails).mockResolvedValue(CONTACTS as never);
  apiMock.onGet(`/api/v1/chats/${CHAT_ID}`).reply(200, buildChat());
  apiMock.onPut(`/api/v1/chats/${CHAT_ID}/invites/current`).reply(200, buildInviteLink());
  renderScreen(InviteContactsScreen, { chatId: CHAT_ID });
}

async function inviteContacts(...names: RegExp[]) {
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
  fireEvent.press(screen.getByRole('button', { name: /^Invite \d/ }));
  await waitFor(() => expect(getCurrentRoute().name).toBe('PreviousScreen'));
}

it('texts the link to the picked contacts', async () => {
  renderContacts({ granted: true });

  await inviteContacts(/Zoé/, /Omar/);

  expect(sendSMSAsync).toHaveBeenCalledWith(['+33600000002', '+33600000001'], MESSAGE);
});

it('e-mails a contact who has no phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderContacts({ granted: true });

  await inviteContacts(/Ada/);

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:\?bcc=ada%40example.com&/));
});

it('sends no contact to the server', async () => {
  renderContacts({ granted: true });

  await inviteContacts(/Zoé/);

  expect(JSON.stringify(apiMock.history)).not.toMatch(/Zoé|33600000001/);
});

it('finds a contact without typing accents', async () => {
  renderContacts({ granted: true });

  fireEvent.changeText(await screen.findByLabelText('Search contacts'), 'zoe');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Zoé/);
});

it('offers the share sheet when permission is denied', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderContacts({ granted: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Share the link instead' }));

  expect(share).toHaveBeenCalledWith({ message: MESSAGE });
});

it('lists the contacts when the user returns from granting permission in Settings', async () => {
  renderContacts({ granted: false });
  await screen.findByRole('button', { name: 'Open Settings' });

  act(() => focusManager.onFocus());

  expect(await screen.findByRole('checkbox', { name: /Zoé/ })).toBeOnTheScreen();
});
