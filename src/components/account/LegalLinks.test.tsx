import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock } from '../../testing/apiMock';
import { renderWithProviders } from '../../testing/render';
import { LegalLinks } from './LegalLinks';

const termsUrl = 'https://example.com/terms';

beforeEach(() => {
  apiMock.onGet('/api/v1/legal-links').reply(200, { termsUrl, privacyPolicyUrl: null });
});

it('opens the address that the server names', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithProviders(<LegalLinks />, { user: null });

  fireEvent.press(await screen.findByRole('link', { name: 'Terms of use' }));

  expect(openUrl).toHaveBeenCalledWith(termsUrl);
});

it('omits a link that is not set', async () => {
  renderWithProviders(<LegalLinks />, { user: null });

  expect(await screen.findAllByRole('link')).toHaveLength(1);
});
