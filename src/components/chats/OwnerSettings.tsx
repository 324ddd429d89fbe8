import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ROOM_TYPES, type RoomType, type Visibility } from '../../api/chats';
import type { Schemas } from '../../api/client';
import type { Chat } from '../../api/messages';
import { useUpdateChat } from '../../hooks/chats/useChatMutations';
import { requestConfirmation } from '../../stores/confirmationStore';
import { roomAppearances } from '../../theme';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { VISIBILITY_ICONS } from './ChatBadges';
import { ChatNameField } from './ChatNameField';
import { RoomTypePicker } from './RoomTypePicker';
import { VisibilityPicker } from './VisibilityPicker';

type SettingName = keyof Schemas['ChatChanges'];

/** Returns the room types that `chat` cannot change to. */
function listLockedRoomTypes(chat: Chat): RoomType[] {
  if (chat.members.length + chat.formerMembers.length < 2) return [];
  const isCoparenting = chat.roomType === 'coparenting';
  return ROOM_TYPES.filter((roomType) => (roomType === 'coparenting') !== isCoparenting);
}

/** The rows, with their sheets, that change a chat's name, room type and visibility. */
export function OwnerSettings({ chat }: { chat: Chat }) {
  const { t } = useTranslation(['chats', 'common']);
  const updateChat = useUpdateChat(chat.id);
  const [openSetting, setOpenSetting] = useState<SettingName | null>(null);
  const [name, setName] = useState(chat.name);
  const [roomType, setRoomType] = useState(chat.roomType);
  const lockedRoomTypes = listLockedRoomTypes(chat);

  const openSheet = (setting: SettingName) => {
    setName(chat.name);
    setRoomType(chat.roomType);
    setOpenSetting(setting);
  };
  const closeSheet = () => setOpenSetting(null);
  const saveName = () => {
    if (name.trim() !== '') updateChat.mutate({ name }, { onSuccess: closeSheet });
  };
  const saveRoomType = () => updateChat.mutate({ roomType }, { onSuccess: closeSheet });
  const saveVisibility = async (visibility: Visibility) => {
    closeSheet();
    if (visibility === chat.visibility) return;
    const isConfirmed =
      visibility === 'private' ||
      (await requestConfirmation({
        title: t('settings.makePublic.title'),
        message: t('settings.makePublic.message'),
        confirmLabel: t('settings.makePublic.confirm'),
      }));
    if (isConfirmed) updateChat.mutate({ visibility });
  };
  const renderSaveButton = (onPress: () => void) => (
    <Button label={t('common:actions.save')} loading={updateChat.isPending} onPress={onPress} />
  );

  return (
    <>
      <ListRow
        divider
        chevron
        icon="pencil-outline"
        title={t('settings.name')}
        value={chat.name}
        onPress={() => openSheet('name')}
      />
      <ListRow
        divider
        chevron
        icon={roomAppearances[chat.roomType].icon}
        title={t('form.roomType')}
        value={t(`common:roomTypes.${chat.roomType}`)}
        onPress={() => openSheet('roomType')}
      />
      <ListRow
        divider
        chevron
        icon={VISIBILITY_ICONS[chat.visibility]}
        title={t('form.visibility')}
        value={t(`visibility.${chat.visibility}`)}
        onPress={() => openSheet('visibility')}
      />
      <Sheet
        visible={openSetting === 'name'}
        onClose={closeSheet}
        title={t('settings.rename')}
        footer={renderSaveButton(saveName)}
      >
        <ChatNameField
          autoFocus
          isSubmitted
          value={name}
          onChangeText={setName}
          onSubmitEditing={saveName}
        />
      </Sheet>
      <Sheet
        visible={openSetting === 'roomType'}
        onClose={closeSheet}
        title={t('form.roomType')}
        footer={renderSaveButton(saveRoomType)}
      >
        <RoomTypePicker value={roomType} onChange={setRoomType} disabledTypes={lockedRoomTypes} />
        {lockedRoomTypes.length > 0 && (
          <Text variant="caption" color="textMuted">
            {t('errors.room_type_locked')}
          </Text>
        )}
      </Sheet>
      <Sheet
        visible={openSetting === 'visibility'}
        onClose={closeSheet}
        title={t('form.visibility')}
        padded={false}
      >
        <VisibilityPicker value={chat.visibility} onChange={saveVisibility} />
      </Sheet>
    </>
  );
}
