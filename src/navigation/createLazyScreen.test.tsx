import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Text } from '../components/Text';
import { renderWithProviders } from '../testing/render';
import { createLazyScreen } from './createLazyScreen';

function PlanScreen({ route }: { route: { params: { planId: string; tab: string } } }) {
  const [initialParams] = useState(route.params);
  return <Text>{`${initialParams.planId} ${initialParams.tab}`}</Text>;
}

const LazyScreen = createLazyScreen({ path: 'plans/:planId', load: async () => PlanScreen });

it.each([
  ['resets', 'path', { planId: 'p2', tab: 'guests' }, 'p2 guests'],
  ['keeps', 'query', { planId: 'p1', tab: 'checklist' }, 'p1 guests'],
])('%s the state when a %s param changes', async (_effect, _kind, nextParams, expectedText) => {
  function ChangingRoute() {
    const [params, setParams] = useState({ planId: 'p1', tab: 'guests' });
    return (
      <>
        <LazyScreen route={{ params }} />
        <Text onPress={() => setParams(nextParams)}>Navigate</Text>
      </>
    );
  }
  renderWithProviders(<ChangingRoute />);
  await screen.findByText('p1 guests');

  fireEvent.press(screen.getByText('Navigate'));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
