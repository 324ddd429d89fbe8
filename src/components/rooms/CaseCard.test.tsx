import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildCase, CASE_URL } from '../../testing/cases';
import { createThreadSetup, pressButton } from '../../testing/renderThread';

async function renderCase() {
  const { renderThread } = createThreadSetup([
    { kind: 'system', authorId: null, text: '', card: { type: 'case', id: 'case-1' } },
  ]);
  apiMock.onGet(CASE_URL).reply(200, buildCase());
  await renderThread();
  await screen.findByText('He used eleven pans.');
}

it('reports another party’s side', async () => {
  const reportUrl = `${CASE_URL}/sides/user-noor/reports`;
  apiMock.onPost(reportUrl).reply(204);
  await renderCase();

  pressButton('Report Noor’s side');
  fireEvent.press(await screen.findByRole('radio', { name: 'Harassment or hate' }));
  pressButton('Send report');

  await waitFor(() =>
    expect(getRequestBodies('post', reportUrl)).toMatchObject([{ reason: 'harassment' }]),
  );
});

it('offers no report of the user’s own side', async () => {
  await renderCase();

  expect(screen.getAllByRole('button', { name: /^Report/ })).toHaveLength(1);
});
