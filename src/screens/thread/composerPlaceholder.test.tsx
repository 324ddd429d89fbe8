import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createThreadSetup } from '../../testing/renderThread';

it.each([
  { fontScale: 1, placeholder: 'Ask Emcee anything' },
  { fontScale: 2, placeholder: 'Ask Emcee' },
])('shows "$placeholder" on a small phone at font scale $fontScale', async (example) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: example.fontScale } });
  await createThreadSetup().renderThread();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Ask AI' }));

  expect(screen.getByPlaceholderText(example.placeholder)).toBeOnTheScreen();
});
