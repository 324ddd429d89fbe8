import { useState, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { createStyles, useTheme } from '../../theme';

interface RefreshableScrollViewProps extends PropsWithChildren {
  onRefresh: () => Promise<unknown>;
}

/** The scrolling body of a tab, with pull to refresh. */
export function RefreshableScrollView({ onRefresh, children }: RefreshableScrollViewProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshContent = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshContent}
          tintColor={colors.textMuted}
        />
      }
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({ content: { flexGrow: 1 } }));
