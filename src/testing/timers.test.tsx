import { render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Text } from 'react-native';

function DelayedText({ onTimeout }: { onTimeout(): void }) {
  const [text, setText] = useState('Pending');
  useEffect(() => {
    const timer = setTimeout(() => {
      setText('Elapsed');
      onTimeout();
    });
    return () => clearTimeout(timer);
  }, [onTimeout]);
  return <Text>{text}</Text>;
}

it('renders a state update from a timeout without an act() warning', async () => {
  const consoleError = jest.spyOn(console, 'error');

  await new Promise<void>((resolve) => render(<DelayedText onTimeout={resolve} />));

  expect(consoleError).not.toHaveBeenCalled();
  expect(screen.getByText('Elapsed')).toBeOnTheScreen();
});
