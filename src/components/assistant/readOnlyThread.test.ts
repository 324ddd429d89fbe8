import { screen } from '@testing-library/react-native';

import type { Message } from '../../api/messages';
import { apiMock } from '../../testing/apiMock';
import { CHAT_URL, createThreadSetup } from '../../testing/renderThread';

it.each<[string, Partial<Message>]>([
  ['a failed reply', { status: 'failed', text: '' }],
  ['a failed image', { status: 'failed', text: '', kind: 'image' }],
])('offers a former member no Retry for %s', async (_subject, fields) => {
  const reply = { isFromAssistant: true, authorId: null, ...fields };

  await createThreadSetup([reply], { isReadOnly: true }).renderThread();

  expect(screen.getByText('Emcee')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('offers no Retry for a card that is not found', async () => {
  const { renderThread } = createThreadSetup(
    [{ isFromAssistant: true, authorId: null, card: { type: 'action', id: 'card-1' } }],
    { isReadOnly: true },
  );
  apiMock.onGet(`${CHAT_URL}/action-cards/card-1`).reply(404, { code: 'chat_not_found' });

  await renderThread();

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
