import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSendInvitation } from '../../hooks/invites/useContacts';
import type { Invitation, PhoneContact } from '../../services/contacts.types';
import { createStyles } from '../../theme';
import { matchesSearch } from '../../utils/matchesSearch';
import { toggleItem } from '../../utils/toggleItem';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RecyclingList } from '../platform/RecyclingList';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface ContactPickerProps {
  contacts: PhoneContact[];
  invitation: Invitation;
  onSent: () => void;
}

export function ContactPicker({ contacts, invitation, onSent }: ContactPickerProps) {
  const { t } = useTranslation('invites');
  const styles = useStyles();
  const sendInvitation = useSendInvitation(invitation);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const inviteContacts = () =>
    sendInvitation.mutate(
      contacts.filter(({ id }) => selectedIds.includes(id)),
      { onSuccess: (isSent) => isSent && onSent() },
    );

  return (
    <>
      <TextField
        variant="search"
        label={t('contacts.search')}
        placeholder={t('contacts.search')}
        hint={t('contacts.notice')}
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={styles.block}
      />
      <RecyclingList
        data={contacts.filter(({ name }) => matchesSearch(name, searchText))}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={{ id: item.id, displayName: item.name }} />}
            title={item.name}
            subtitle={item.address}
            checked={selectedIds.includes(item.id)}
            onPress={() => setSelectedIds(toggleItem(selectedIds, item.id))}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.block}>
            {t('contacts.noMatches')}
          </Text>
        }
      />
      <View style={styles.block}>
        <Button
          label={t('contacts.invite', { count: selectedIds.length })}
          disabled={selectedIds.length === 0}
          loading={sendInvitation.isPending}
          onPress={inviteContacts}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
