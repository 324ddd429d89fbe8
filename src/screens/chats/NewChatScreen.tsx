import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { getDefaultVisibility, type RoomType, type Visibility } from '../../api/chats';
import { Button } from '../../components/Button';
import { ChatNameField } from '../../components/chats/ChatNameField';
import { RoomTypePicker } from '../../components/chats/RoomTypePicker';
import { VisibilityPicker } from '../../components/chats/VisibilityPicker';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { useCreateChat } from '../../hooks/chats/useChatMutations';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const createChat = useCreateChat();
  const nameInput = useRef<TextInput>(null);
  const [clientId] = useState(randomUUID);
  const [name, setName] = useState('');
  const [roomType, setRoomType] = useState<RoomType>('general');
  const [chosenVisibility, setChosenVisibility] = useState<Visibility | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardConfirmation(name.trim() !== '');
  const visibility = chosenVisibility ?? getDefaultVisibility(roomType);

  const showInvite = (chatId: string) => {
    allowLeaving();
    navigation.reset({
      routes: [
        { name: 'Chats' },
        { name: 'Thread', params: { chatId } },
        { name: 'Invite', params: { chatId } },
      ],
    });
  };
  const submitForm = () => {
    setIsSubmitted(true);
    if (name.trim() === '') {
      nameInput.current?.focus();
      return;
    }
    createChat.mutate(
      { clientId, name, roomType, visibility },
      { onSuccess: (chat) => showInvite(chat.id) },
    );
  };

  return (
    <Screen
      padded={false}
      header={<StackHeader title={t('list.newChat')} />}
      footer={
        <Button label={t('form.create')} loading={createChat.isPending} onPress={submitForm} />
      }
    >
      <ListRow
        chevron
        divider
        icon="keypad-outline"
        title={t('list.joinByCode')}
        onPress={() => navigation.navigate('JoinByCode')}
      />
      <ChatNameField
        ref={nameInput}
        value={name}
        onChangeText={setName}
        isSubmitted={isSubmitted}
        placeholder={t(`namePlaceholders.${roomType}`)}
        containerStyle={styles.nameField}
      />
      <SectionLabel inset>{t('form.roomType')}</SectionLabel>
      <View style={styles.roomTypes}>
        <RoomTypePicker value={roomType} onChange={setRoomType} />
      </View>
      <SectionLabel inset style={styles.visibilityLabel}>
        {t('form.visibility')}
      </SectionLabel>
      <VisibilityPicker value={visibility} onChange={setChosenVisibility} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  nameField: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  roomTypes: { paddingHorizontal: spacing.lg },
  visibilityLabel: { paddingTop: spacing.md },
}));
