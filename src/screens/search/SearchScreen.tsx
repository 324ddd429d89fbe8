import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { RecyclingList } from '../../components/platform/RecyclingList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SearchHitRow } from '../../components/search/SearchHitRow';
import { TextField } from '../../components/TextField';
import { useMessageSearch } from '../../hooks/search/useMessageSearch';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';

const MAX_SEARCH_LENGTH = 100;

export function SearchScreen({ navigation, route }: ScreenProps<'MessageSearch'>) {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const chatId = route.params?.chatId;
  const [typedText, setTypedText] = useState('');
  const { query, searchText } = useMessageSearch(typedText, chatId);

  function openMessage(params: { chatId: string; messageId: string }): void {
    if (chatId) navigation.popTo('Thread', params);
    else navigation.navigate('Thread', params);
  }

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common:actions.back')}
        onPress={() => navigation.goBack()}
      />
      <TextField
        autoFocus
        variant="search"
        label={t('label')}
        placeholder={t('label')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
        containerStyle={styles.field}
        trailing={
          typedText !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={18}
              color="textMuted"
              label={t('common:actions.clear')}
              onPress={() => setTypedText('')}
            />
          )
        }
      />
    </View>
  );

  const footer = query.hasNextPage ? (
    <Button
      variant="ghost"
      label={t('loadMore')}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  ) : null;

  return (
    <Screen scroll={false} header={header}>
      {searchText === '' ? (
        <EmptyState
          icon="search-outline"
          tint="sky"
          title={t('intro.title')}
          message={t(chatId ? 'intro.oneChat' : 'intro.allChats')}
        />
      ) : (
        <QueryState query={query}>
          {(hits) =>
            hits.length === 0 ? (
              <EmptyState
                icon="telescope-outline"
                tint="lilac"
                title={t('empty.title')}
                message={t('empty.message', { text: searchText })}
              />
            ) : (
              <RecyclingList
                data={hits}
                keyExtractor={(hit) => hit.messageId}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListFooterComponent={footer}
                onEndReached={() => {
                  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
                }}
                renderItem={({ item: hit }) => (
                  <SearchHitRow
                    hit={hit}
                    searchText={searchText}
                    onPress={() => openMessage({ chatId: hit.chatId, messageId: hit.messageId })}
                  />
                )}
              />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  header: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: 6,
    paddingEnd: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  field: { flex: 1, maxWidth: layout.maxContentWidth, marginHorizontal: 'auto' },
  list: { paddingVertical: spacing.sm },
}));
