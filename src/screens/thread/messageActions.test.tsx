import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { apiMock } from '../../testing/apiMock';
import { CHAT_URL, createThreadSetup, pressButton, typeText } from '../../testing/renderThread';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const MESSAGE_URL = `${CHAT_URL}/messages/message-1`;
const OWN_MESSAGE = { authorId: 'user-sam', text: 'See you at 7' };

function openActions(text: string): void {
  fireEvent(screen.getByText(text), 'longPress');
}

function swipeMessage(translationX: number): Promise<void> {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-message-1'), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}

it('sends a reply with its quote', async () => {
  await createThreadSetup([{ text: 'Ramen?' }]).renderThread();

  openActions('Ramen?');
  pressButton('Reply');
  typeText('Yes');
  pressButton('Send');
  await screen.findByLabelText('Sent');

  expect(screen.getByLabelText('Show the message from Noor: Ramen?')).toBeOnTheScreen();
});

it('starts a reply on a swipe to the right', async () => {
  await createThreadSetup([{}]).renderThread();

  await swipeMessage(80);

  expect(await screen.findByText('Replying to Noor')).toBeOnTheScreen();
});

it('starts no reply on a short swipe', async () => {
  await createThreadSetup([{}]).renderThread();

  await swipeMessage(30);

  expect(screen.queryByText('Replying to Noor')).toBeNull();
});

it('removes a deleted text from the reply that is being written', async () => {
  const { server, renderThread } = createThreadSetup([{ text: 'Secret' }]);
  await renderThread();
  await swipeMessage(80);

  act(() => void server.changeMessage(1, { text: '', isDeleted: true }));

  await waitFor(() => expect(screen.getAllByText('Message deleted')).toHaveLength(2));
  expect(screen.queryByText('Secret')).toBeNull();
});

it("gives a screen reader a button for the actions of the host's reply", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await createThreadSetup([{ authorId: null, isFromAssistant: true }]).renderThread();

  pressButton('Message actions');

  expect(screen.getByRole('button', { name: 'Reply' })).toBeOnTheScreen();
});

it('copies the text', async () => {
  await createThreadSetup([{ text: 'Ramen?' }]).renderThread();

  openActions('Ramen?');
  pressButton('Copy');
  await screen.findByText('Copied');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Ramen?');
});

it('shows a reaction before the server answers', async () => {
  await createThreadSetup([{ text: 'Ramen?' }]).renderThread();
  apiMock.onPut(`${MESSAGE_URL}/reactions`).reply(() => new Promise(() => {}));

  openActions('Ramen?');
  fireEvent.press(screen.getByLabelText('React with 👍'));

  expect(await screen.findByLabelText('👍 from Sam')).toBeChecked();
});

it('takes back a reaction that fails', async () => {
  await createThreadSetup([{ text: 'Ramen?' }]).renderThread();
  apiMock.onPut(`${MESSAGE_URL}/reactions`).networkError();

  openActions('Ramen?');
  fireEvent.press(screen.getByLabelText('React with 👍'));
  await screen.findByText(/Can’t reach Emcee/);

  await waitFor(() => expect(screen.queryByLabelText('👍 from Sam')).toBeNull());
});

it('returns to the draft after an edit', async () => {
  const { server, renderThread } = createThreadSetup([OWN_MESSAGE]);
  apiMock
    .onPatch(MESSAGE_URL)
    .reply(({ data }) => [200, server.changeMessage(1, JSON.parse(data))]);
  await renderThread();
  typeText('My draft');

  openActions('See you at 7');
  pressButton('Edit');
  typeText('See you at 8');
  pressButton('Save changes');

  expect(await screen.findByDisplayValue('My draft')).toBeOnTheScreen();
  expect(screen.getAllByText('See you at 8')[0]).toBeOnTheScreen();
});

it('keeps the edited text when saving fails', async () => {
  await createThreadSetup([OWN_MESSAGE]).renderThread();
  apiMock.onPatch(MESSAGE_URL).networkError();

  openActions('See you at 7');
  pressButton('Edit');
  typeText('See you at 8');
  pressButton('Save changes');
  await screen.findByText(/Can’t reach Emcee/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at 8');
});

it('asks before deleting', async () => {
  await createThreadSetup([OWN_MESSAGE]).renderThread();

  openActions('See you at 7');
  pressButton('Delete');

  expect(await screen.findByText('Delete this message?')).toBeOnTheScreen();
  expect(apiMock.history.delete).toEqual([]);
});

it.each([
  ["another member's message", 'user-noor', 'general'],
  ['an own Co-Parenting message', 'user-sam', 'coparenting'],
] as const)('offers neither Edit nor Delete for %s', async (_description, authorId, roomType) => {
  await createThreadSetup([{ authorId, text: 'Thursday' }], { roomType }).renderThread();

  openActions('Thursday');

  expect(screen.getByRole('button', { name: 'Reply' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});
