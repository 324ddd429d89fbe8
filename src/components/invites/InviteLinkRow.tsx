import { useTranslation } from 'react-i18next';

import type { InviteLink } from '../../api/invites';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useExpiryText } from '../../hooks/invites/useExpiryText';
import { useRevokeLink } from '../../hooks/invites/useInviteLinks';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { copyText } from '../../services/clipboard';
import { requestConfirmation } from '../../stores/confirmationStore';
import { formatLinkCode } from '../../utils/linkCodes';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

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
    <ListRow
      divider
      icon="copy-outline"
      title={code}
      subtitle={details.filter(Boolean).join(' · ')}
      accessibilityHint={t('share.copyLink')}
      onPress={() => copyText(link.url)}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('links.revoke')}
          aria-label={t('links.revokeCode', { code })}
          loading={revokeLink.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
