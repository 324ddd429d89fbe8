import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Currency, GiftBoard, GiftIdea, GiftSplit } from '../../api/gifts';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildChat, CHAT_ID } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderScreen } from '../../testing/render';
import { GiftIdeaFormScreen } from './GiftIdeaFormScreen';
import { GiftSplitFormScreen } from './GiftSplitFormScreen';
import { GiftsScreen } from './GiftsScreen';
import { GiftSuggestionsScreen } from './GiftSuggestionsScreen';

const GIFTS_URL = `/api/v1/chats/${CHAT_ID}/gifts`;
const EURO: Currency = { code: 'EUR', name: 'Euro', fractionDigits: 2 };
const IDEA: GiftIdea = {
  id: 'idea-1',
  authorId: 'user-theo',
  recipientId: 'user-noor',
  title: 'Film camera',
  price: 8501,
  currency: EURO,
  url: null,
  voterIds: [],
};

/** A split in which Sam owes 50.00 and has paid `paidAmount`. */
function buildSplit(paidAmount: number): GiftSplit {
  const share = { isPayer: true, amount: 5000, paidAmount, owedAmount: 5000 - paidAmount };
  return {
    id: 'split-1',
    authorId: 'user-theo',
    recipientId: null,
    collectorId: 'user-theo',
    title: 'Pottery class',
    total: 10000,
    currency: EURO,
    shares: [
      { ...share, id: 'share-theo', userId: 'user-theo', paidAmount: 0, owedAmount: 5000 },
      { ...share, id: 'share-sam', userId: 'user-sam' },
    ],
  };
}

function mockBoard(board: Partial<GiftBoard> = {}) {
  apiMock.onGet(`/api/v1/chats/${CHAT_ID}`).reply(200, buildChat({ roomType: 'friends' }));
  apiMock.onGet(`${GIFTS_URL}/currencies`).reply(200, [EURO]);
  apiMock
    .onGet(GIFTS_URL)
    .reply(200, { ideas: [IDEA], ownWishes: [], otherWishes: [], splits: [], ...board });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Gifts', () => {
  async function renderGifts(board?: Partial<GiftBoard>) {
    const { server, renderOptions } = createRealtimeSetup();
    apiMock.onGet('/api/v1/chats/versions').reply(200, { versions: [] });
    mockBoard(board);
    renderScreen(GiftsScreen, { chatId: CHAT_ID }, renderOptions);
    await screen.findByText('Film camera');
    return server;
  }

  it('shows another member’s vote live', async () => {
    const server = await renderGifts();
    mockBoard({ ideas: [{ ...IDEA, voterIds: ['user-theo'] }] });

    act(() => server.emit('gifts:update', { chatId: CHAT_ID }));

    expect(await screen.findByLabelText('Vote for Film camera, 1 vote')).toBeOnTheScreen();
  });

  it('is read-only offline', async () => {
    await renderGifts();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByLabelText(/Vote for Film camera/)).toBeDisabled();
  });

  it.each([
    [4000, '€10.00 still to pay'],
    [6000, '€10.00 to get back'],
  ])('shows the difference after a payment of %i', async (paidAmount, expectedText) => {
    await renderGifts({ splits: [buildSplit(paidAmount)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('records the whole share when its difference is settled', async () => {
    const url = `${GIFTS_URL}/splits/split-1/shares/share-sam/payment`;
    apiMock.onPut(url).reply(204);
    await renderGifts({ splits: [buildSplit(4000)] });

    pressButton('Mark €10.00 more paid');

    await waitFor(() => expect(getRequestBodies('put', url)).toEqual([{ paidAmount: 5000 }]));
  });
});

describe('idea form', () => {
  async function renderFilledForm() {
    mockBoard();
    renderScreen(GiftIdeaFormScreen, { chatId: CHAT_ID });
    fireEvent.changeText(await screen.findByLabelText('Gift'), 'Kite');
  }

  it('asks for the recipient instead of assuming one', async () => {
    await renderFilledForm();

    pressButton('Save');

    expect(screen.getByText('Choose who it’s for.')).toBeOnTheScreen();
  });

  it.each([
    ['Price (optional)', '1.234', /could mean thousands or decimals/],
    ['Link (optional)', 'javascript:alert(1)', /Enter a web address/],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await renderFilledForm();
    fireEvent.changeText(screen.getByLabelText(label), text);

    pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the text after a failed save', async () => {
    apiMock.onPost(`${GIFTS_URL}/ideas`).networkError();
    await renderFilledForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Noor' }));

    pressButton('Save');

    await screen.findByText(/Can’t reach Emcee/);
    expect(screen.getByLabelText('Gift')).toHaveDisplayValue('Kite');
  });
});

it('splits an idea among everyone but its recipient', async () => {
  apiMock.onPost(`${GIFTS_URL}/splits`).reply(201, buildSplit(0));
  mockBoard();
  renderScreen(GiftSplitFormScreen, { chatId: CHAT_ID, itemId: IDEA.id });

  fireEvent.press(await screen.findByRole('button', { name: 'Start the split' }));

  await waitFor(() =>
    expect(getRequestBodies('post', `${GIFTS_URL}/splits`)).toMatchObject([
      { total: 8501, recipientId: 'user-noor', payerIds: ['user-sam', 'user-theo'] },
    ]),
  );
});

it('adds a suggestion as an idea that is hidden from its recipient', async () => {
  const suggestion = { title: 'Kite', reason: 'She likes the coast.', price: 3000 };
  apiMock.onPost(`${GIFTS_URL}/suggestions`).reply(200, [suggestion]);
  apiMock.onPost(`${GIFTS_URL}/ideas`).reply(201, IDEA);
  mockBoard();
  renderScreen(GiftSuggestionsScreen, { chatId: CHAT_ID });
  fireEvent.press(await screen.findByRole('radio', { name: 'Noor' }));
  fireEvent.changeText(screen.getByLabelText('Budget'), '50');
  pressButton('Suggest gifts');

  fireEvent.press(await screen.findByRole('button', { name: 'Add Kite to ideas' }));

  await screen.findByText('Added');
  expect(getRequestBodies('post', `${GIFTS_URL}/ideas`)).toMatchObject([
    { title: 'Kite', price: 3000, recipientId: 'user-noor' },
  ]);
});
