import { useTranslation } from 'react-i18next';

import type { InviteLink } from '../../api/invites';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useExpiryText } from '../../hooks/invites/useExpiryText';
import { useRevokeLink } from '../../hooks/invites/useInviteLinks';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { copyText } from '../../services/clipboard';
import { requestConfirmation } from '../../stores/confirmationStore';
import { formatLinkCode } from '../../utils/linkCodes';
import { ActionRow } from '../account/ActionRow';
import { Button } from '../Button';
import { IconTile } from '../IconTile';

export function InviteLinkRow({ chatId, link }: { chatId: string; link: InviteLink }) {
  const { t } = useTranslation('invites');
  const getName = useMemberName(chatId);
  const revokeLink = useRevokeLink(chatId);
  const isOwn = link.createdById === useCurrentUserId();
  const code = formatLinkCode(link.code);
  const details = [
    t('usesLeft', { count: link.maxUses - link.useCount }),
    useExpiryText(link.expiresAt),
    !isOwn && t('links.createdBy', { name: getName(link.createdById) }),
  ];

  const confirmRevocation = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('links.revokeTitle'),
      message: t('links.revokeMessage'),
      confirmLabel: t('links.revoke'),
      destructive: true,
    });
    if (isConfirmed) revokeLink.mutate(link.id);
  };

  return (
    <ActionRow
      leading={<IconTile icon="link-outline" tint="sky" size={40} />}
      name={code}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => copyText(link.url)}
    >
      <Button
        size="small"
        variant="secondary"
        label={t('links.revoke')}
        aria-label={t('links.revokeCode', { code })}
        loading={revokeLink.isPending}
        onPress={confirmRevocation}
      />
    </ActionRow>
  );
}
