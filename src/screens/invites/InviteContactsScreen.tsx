import { useTranslation } from 'react-i18next';
import { Linking, ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ContactPicker } from '../../components/invites/ContactPicker';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useContactsQuery } from '../../hooks/invites/useContacts';
import { useInvitation } from '../../hooks/invites/useInvitation';
import type { ScreenProps } from '../../navigation/types';
import { shareText } from '../../services/sharing';
import { showErrorToast } from '../../stores/toastStore';

export function InviteContactsScreen({ navigation, route }: ScreenProps<'InviteContacts'>) {
  const { t } = useTranslation('invites');
  const invitationQuery = useInvitation(route.params.chatId);
  const contactsQuery = useContactsQuery();
  return (
    <Screen scroll={false} header={<StackHeader title={t('contacts.title')} />}>
      <QueryState query={invitationQuery}>
        {(invitation) => (
          <QueryState query={contactsQuery}>
            {(result) =>
              result.access === 'granted' && result.contacts.length > 0 ? (
                <ContactPicker
                  contacts={result.contacts}
                  invitation={invitation}
                  onSent={navigation.goBack}
                />
              ) : (
                <NoContacts isDenied={result.access === 'denied'} message={invitation.message} />
              )
            }
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

function NoContacts({ isDenied, message }: { isDenied: boolean; message: string }) {
  const { t } = useTranslation(['invites', 'common']);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="people-outline"
        tint="sky"
        title={t(isDenied ? 'contacts.deniedTitle' : 'contacts.emptyTitle')}
        message={t(isDenied ? 'contacts.deniedMessage' : 'contacts.emptyMessage')}
        action={{
          label: t('contacts.shareInstead'),
          onPress: () => shareText(message).catch(showErrorToast),
        }}
      >
        {isDenied && (
          <Button
            variant="ghost"
            label={t('common:actions.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
