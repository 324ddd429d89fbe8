import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListIntro } from '../../components/account/ListIntro';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InviteLinkRow } from '../../components/invites/InviteLinkRow';
import { NewLinkSheet } from '../../components/invites/NewLinkSheet';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useLinksQuery } from '../../hooks/invites/useInviteLinks';
import type { ScreenProps } from '../../navigation/types';

export function InviteLinksScreen({ route }: ScreenProps<'InviteLinks'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('invites');
  const query = useLinksQuery(chatId);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      padded={false}
      header={<StackHeader title={t('links.title')} />}
      footer={<Button icon="add" label={t('links.create')} onPress={() => setIsCreating(true)} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ links }) =>
          links.length === 0 ? (
            <EmptyState
              icon="link-outline"
              tint="sky"
              title={t('links.emptyTitle')}
              message={t('links.explanation')}
            />
          ) : (
            <>
              <ListIntro>{t('links.intro')}</ListIntro>
              {links.map((link) => (
                <InviteLinkRow key={link.id} chatId={chatId} link={link} />
              ))}
            </>
          )
        }
      </QueryState>
      <NewLinkSheet chatId={chatId} visible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
