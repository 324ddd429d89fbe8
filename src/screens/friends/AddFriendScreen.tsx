import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeForm } from '../../components/invites/CodeForm';
import { ShareActions } from '../../components/invites/ShareActions';
import { ShareCard } from '../../components/invites/ShareCard';
import { ShareCardSkeleton } from '../../components/invites/ShareCardSkeleton';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useOwnLinkQuery, useResetOwnLink } from '../../hooks/friends/useFriendLinks';
import { useOpenLinkCode, type LinkCode } from '../../hooks/invites/useLinkCodes';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles, getPersonTint } from '../../theme';

export function AddFriendScreen() {
  const { t } = useTranslation('friends');
  const styles = useStyles();
  const user = useCurrentUser();
  const query = useOwnLinkQuery();
  const resetLink = useResetOwnLink();
  const openLinkCode = useOpenLinkCode();
  const cardRef = useRef<View>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  const openEnteredCode = (linkCode: LinkCode) => {
    setIsEnteringCode(false);
    openLinkCode(linkCode);
  };
  const confirmReset = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('link.resetTitle'),
      message: t('link.resetMessage'),
      confirmLabel: t('link.reset'),
      destructive: true,
    });
    if (isConfirmed) resetLink.mutate();
  };

  return (
    <Screen padded={false} header={<StackHeader title={t('addFriend')} />}>
      <QueryState query={query} skeleton={<ShareCardSkeleton />}>
        {(link) => (
          <>
            <View style={styles.share}>
              <ShareCard
                ref={cardRef}
                title={user.displayName}
                tint={getPersonTint(user.id)}
                link={link}
                caption={t('link.cardCaption')}
              />
              <ShareActions
                url={link.url}
                message={t('link.message', { url: link.url })}
                cardRef={cardRef}
              />
            </View>
            <ListRow
              divider
              chevron
              icon="keypad-outline"
              title={t('link.enterCode')}
              onPress={() => setIsEnteringCode(true)}
            />
            <ListRow icon="refresh-outline" title={t('link.reset')} onPress={confirmReset} />
          </>
        )}
      </QueryState>
      <Sheet
        visible={isEnteringCode}
        onClose={() => setIsEnteringCode(false)}
        title={t('link.enterCode')}
      >
        <CodeForm label={t('link.codeLabel')} onIdentify={openEnteredCode} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  share: { gap: spacing.md, padding: spacing.lg },
}));
