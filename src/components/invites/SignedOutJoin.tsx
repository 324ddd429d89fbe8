import { useTranslation } from 'react-i18next';

import { useChatPreviewQuery } from '../../hooks/invites/useJoining';
import { usePlanCodeRedirect } from '../../hooks/invites/usePlanCodeRedirect';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { saveJoinIntent } from '../../stores/joinIntentStore';
import { Button } from '../Button';
import { InvitationPreview } from './InvitationPreview';
import { JoinLayout } from './JoinLayout';

export function SignedOutJoin({ code }: { code: string }) {
  const { t } = useTranslation('invites');
  const navigation = useAppNavigation();
  const query = useChatPreviewQuery(code);
  usePlanCodeRedirect(code, query.error);

  const signInToJoin = () => {
    saveJoinIntent(code);
    navigation.navigate('SignIn');
  };

  return (
    <JoinLayout
      query={query}
      errorAction={{ label: t('join.openSignIn'), onPress: () => navigation.popTo('SignIn') }}
      footer={<Button label={t('join.signIn')} onPress={signInToJoin} />}
    >
      {(chat) => <InvitationPreview chat={chat} />}
    </JoinLayout>
  );
}
