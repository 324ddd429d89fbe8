import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { MIN_PARTY_COUNT } from '../../api/rooms';
import { useOpenCase } from '../../hooks/rooms/useCase';
import { roomAppearances } from '../../theme';
import { ActionBanner } from '../assistant/ActionBanner';
import { RulingButton, SideButton } from './CaseActions';

/** Keeps the open case's next step visible after its card has scrolled away. */
export function OpenCaseBanner({ chat }: { chat: Chat }) {
  const { t } = useTranslation('rooms');
  const dispute = useOpenCase(chat);
  if (!dispute) return null;
  const { status, sides } = dispute;
  const progressText = t('case.progress', {
    given: sides.filter((side) => side.statement).length,
    total: Math.max(MIN_PARTY_COUNT, sides.length),
  });
  return (
    <ActionBanner
      icon={roomAppearances.settle.icon}
      text={status === 'collecting' ? progressText : t(`case.status.${status}`)}
    >
      {status === 'collecting' && <SideButton dispute={dispute} />}
      {status === 'ready' && <RulingButton dispute={dispute} />}
    </ActionBanner>
  );
}
