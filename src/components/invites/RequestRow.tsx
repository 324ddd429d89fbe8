import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/chats';
import { ActionRow } from '../account/ActionRow';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface RequestRowProps {
  person: Profile;
  subtitle?: string;
  acceptLabel: string;
  /** The accept button's accessible name, which names the person. */
  acceptAccessibleLabel: string;
  isPending: boolean;
  onDecide: (isAccepted: boolean) => void;
  onPress?: () => void;
}

/** A person who waits for an answer to a join request or a friend request. */
export function RequestRow({
  person,
  subtitle,
  acceptLabel,
  acceptAccessibleLabel,
  isPending,
  onDecide,
  onPress,
}: RequestRowProps) {
  const { t } = useTranslation('invites');
  return (
    <ActionRow
      leading={<Avatar person={person} />}
      name={person.displayName}
      subtitle={subtitle}
      onPress={onPress}
    >
      <IconButton
        icon="close"
        variant="inset"
        label={t('requests.declineName', { name: person.displayName })}
        disabled={isPending}
        onPress={() => onDecide(false)}
      />
      <Button
        size="small"
        label={acceptLabel}
        aria-label={acceptAccessibleLabel}
        disabled={isPending}
        onPress={() => onDecide(true)}
      />
    </ActionRow>
  );
}
