import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderScreen } from '../../testing/render';
import { NewPollScreen } from './NewPollScreen';

const POLLS_URL = '/api/v1/chats/chat-1/polls';

function fillPoll(firstOption: string, secondOption: string) {
  renderScreen(NewPollScreen, { chatId: 'chat-1' });
  fireEvent.changeText(screen.getByLabelText('Question'), 'Dinner?');
  fireEvent.changeText(screen.getByLabelText('Option 1'), firstOption);
  fireEvent.changeText(screen.getByLabelText('Option 2'), secondOption);
}

describe('NewPollScreen', () => {
  it('adds a field once every option is filled', () => {
    fillPoll('Sushi', 'Pizza');

    expect(screen.getByLabelText('Option 3')).toBeOnTheScreen();
  });

  it('refuses a duplicate option', () => {
    fillPoll('Sushi', 'sushi ');

    expect(screen.getByText('This is already an option.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start poll' })).toBeDisabled();
  });

  it('leaves empty fields out of the poll', async () => {
    apiMock.onPost(POLLS_URL).reply(201, { id: 'poll-1', version: 0 });
    fillPoll('Sushi', 'Pizza');

    fireEvent.press(screen.getByRole('button', { name: 'Start poll' }));

    await waitFor(() =>
      expect(getRequestBodies('post', POLLS_URL)).toMatchObject([{ options: ['Sushi', 'Pizza'] }]),
    );
  });
});
