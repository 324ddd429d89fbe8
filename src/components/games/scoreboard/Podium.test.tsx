import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/render';
import { Podium } from './Podium';

function renderPodium(scores: Record<string, number>) {
  const players = Object.entries(scores).map(([name, score]) => ({ id: name, name, score }));
  renderWithProviders(<Podium players={players} />);
}

it('names the player with the highest score', () => {
  renderPodium({ Sam: 50, Noor: 150 });

  expect(screen.getByText('Noor wins!')).toBeTruthy();
});

it('gives tied players the same rank and skips the next', () => {
  renderPodium({ Sam: 100, Noor: 100, Theo: 50 });

  expect(screen.getByText('Sam and Noor share first place.')).toBeTruthy();
  expect(screen.getByLabelText('Place 3: Theo, 50 pts')).toBeTruthy();
});

it('names the viewer first among tied winners', () => {
  const players = [
    { id: 'robin', name: 'Robin', score: 100 },
    { id: 'sam', name: 'Sam', score: 100, isViewer: true },
  ];

  renderWithProviders(<Podium players={players} />);

  expect(screen.getByText('You and Robin share first place.')).toBeTruthy();
});

it('names no winner when nobody scored', () => {
  renderPodium({ Sam: 0, Noor: 0 });

  expect(screen.getByText('No points today')).toBeTruthy();
});
