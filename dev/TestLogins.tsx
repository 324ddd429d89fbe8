import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { httpClient } from '../src/api/client';
import { Chip } from '../src/components/Chip';
import { SectionLabel } from '../src/components/SectionLabel';
import { startSession } from '../src/stores/sessionStore';
import { createStyles } from '../src/theme';

interface TestLogin {
  displayName: string;
  email: string;
}

async function fetchTestLogins(): Promise<TestLogin[]> {
  return (await httpClient.get<TestLogin[]>('/dev/logins')).data;
}

async function signIn(email: string): Promise<void> {
  const url = `/dev/logins/${encodeURIComponent(email)}`;
  const { data } = await httpClient.post<{ token: string }>(url);
  await startSession(data.token);
}

/** One-tap sign-in to the demo accounts, shown on the Sign-in screen. */
export function TestLogins() {
  const styles = useStyles();
  const loginsQuery = useQuery({
    queryKey: ['testLogins'],
    queryFn: fetchTestLogins,
    meta: { persist: false },
  });
  const signInMutation = useMutation({ mutationFn: signIn });
  return (
    <View style={styles.container}>
      <SectionLabel>Test logins</SectionLabel>
      <View style={styles.chips}>
        {loginsQuery.data?.map(({ displayName, email }) => (
          <Chip
            key={email}
            label={displayName}
            disabled={signInMutation.isPending}
            onPress={() => signInMutation.mutate(email)}
          />
        ))}
        {loginsQuery.isError && (
          <Chip
            label="The server is unreachable. Retry"
            icon="refresh"
            tone="danger"
            onPress={() => void loginsQuery.refetch()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
}));
