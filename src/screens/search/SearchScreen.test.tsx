import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../../api/client';
import { apiMock } from '../../testing/apiMock';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { SearchScreen } from './SearchScreen';

const SEARCH_URL = '/api/v1/messages/search';
const HIT: Schemas['SearchHit'] = {
  messageId: 'message-7',
  chatId: 'chat-1',
  chatName: 'Friday crew',
  roomType: 'friends',
  authorId: 'user-noor',
  authorName: 'Noor',
  isFromAssistant: false,
  text: `${'Long introduction. '.repeat(40)}Meet at the Café`,
  createdAt: '2027-01-08T18:00:00Z',
};

function searchFor(text: string): void {
  renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByLabelText('Search messages'), text);
}

it('shows the matching word of a long message, whatever its case and accents', async () => {
  apiMock.onGet(SEARCH_URL).reply(200, { hits: [HIT], nextCursor: null });

  searchFor('cafe');

  expect(await screen.findByText('Café')).toBeOnTheScreen();
});

it('opens the thread at the hit', async () => {
  apiMock.onGet(SEARCH_URL).reply(200, { hits: [HIT], nextCursor: null });
  searchFor('cafe');

  fireEvent.press(await screen.findByText('Friday crew'));

  expect(getCurrentRoute()).toEqual({
    name: 'Thread',
    params: { chatId: 'chat-1', messageId: 'message-7' },
  });
});

it('offers Retry when the search fails', async () => {
  apiMock.onGet(SEARCH_URL).networkError();

  searchFor('cafe');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
