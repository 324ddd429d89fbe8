import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking, View } from 'react-native';

import { renderWithProviders } from '../../testing/render';
import { AssistantMarkdown } from './AssistantMarkdown';

describe('AssistantMarkdown', () => {
  it.each(['https://example.com/', 'mailto:sam@example.com', 'tel:112'])(
    'opens a link to %s',
    (url) => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
      renderWithProviders(<AssistantMarkdown text={`[Here](${url})`} />);

      fireEvent.press(screen.getByRole('link', { name: 'Here' }));

      expect(openUrl).toHaveBeenLastCalledWith(url);
    },
  );

  it.each(['javascript:alert(1)', 'emcee://join/ABCD1234', 'file:///photo.jpg', '/account'])(
    'does not link to %s',
    (url) => {
      renderWithProviders(<AssistantMarkdown text={`[Here](${url})`} />);

      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  it('does not load a remote image', () => {
    renderWithProviders(<AssistantMarkdown text="![Pixel](https://example.com/pixel.png)" />);

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it.each([
    ['1. **مطعم** Nori', true],
    ['1. Nori **مطعم**', false],
  ])('lays out %s by its first letter', (text, isRightToLeft) => {
    renderWithProviders(<AssistantMarkdown text={text} />);

    const views = screen.UNSAFE_queryAllByType(View);
    expect(views.some(({ props }) => props.style?.direction === 'rtl')).toBe(isRightToLeft);
  });

  it('shows HTML as text', () => {
    renderWithProviders(<AssistantMarkdown text="<b>Hello</b>" />);

    expect(screen.getByText('<b>Hello</b>')).toBeOnTheScreen();
  });
});
