import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { Chip } from '../Chip';
import { ChipField } from './ChipField';

interface RecipientFieldProps {
  chat: Chat;
  /** Null is someone outside the chat; undefined is no choice yet. */
  value: string | null | undefined;
  onChange: (recipientId: string | null) => void;
  showsError: boolean;
}

export function RecipientField({ chat, value, onChange, showsError }: RecipientFieldProps) {
  const { t } = useTranslation('gifts');
  const userId = useCurrentUserId();
  const getName = useMemberName(chat.id);
  const otherMemberIds = chat.members.map(({ id }) => id).filter((id) => id !== userId);
  const hint = value
    ? t('recipient.hiddenHint', { name: getName(value) })
    : t('recipient.sharedHint');
  return (
    <ChipField
      role="radiogroup"
      label={t('recipient.label')}
      hint={value === undefined ? undefined : hint}
      error={showsError && value === undefined ? t('recipient.missing') : undefined}
    >
      {[...otherMemberIds, null].map((id) => (
        <Chip
          key={id}
          role="radio"
          label={id ? getName(id) : t('recipient.none')}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipField>
  );
}
