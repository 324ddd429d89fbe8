import { Text } from '../Text';

export function BillingNote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}
