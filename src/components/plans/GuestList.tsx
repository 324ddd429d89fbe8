import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../api/plans';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { formatAttendance } from './planText';

const COLLAPSED_GUEST_COUNT = 8;
const ANSWER_ORDER = ['yes', 'maybe', null, 'no'];
const TONES = { yes: 'success', maybe: 'soft', no: 'neutral', none: 'neutral' } as const;

export function GuestList({ plan }: { plan: Plan }) {
  const { t } = useTranslation(['plans', 'common']);
  const userId = useCurrentUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCancelled = plan.state === 'cancelled';
  const responses = [...plan.responses].sort(
    (first, second) => ANSWER_ORDER.indexOf(first.answer) - ANSWER_ORDER.indexOf(second.answer),
  );
  const visibleResponses = isExpanded ? responses : responses.slice(0, COLLAPSED_GUEST_COUNT);
  return (
    <>
      <SectionLabel inset>
        {t('plan.guests')}
        {!isCancelled && ` · ${formatAttendance(plan)}`}
      </SectionLabel>
      {visibleResponses.map(({ user, answer }) => (
        <ListRow
          key={user.id}
          leading={<Avatar person={user} />}
          title={user.id === userId ? t('common:you') : user.displayName}
          subtitle={user.id === plan.creatorId ? t('plan.host') : undefined}
          trailing={
            !isCancelled && (
              <Badge tone={TONES[answer ?? 'none']} label={t(`attendance.${answer ?? 'none'}`)} />
            )
          }
        />
      ))}
      {visibleResponses.length < responses.length && (
        <Button
          variant="ghost"
          label={t('plan.showAllGuests', { guestCount: responses.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
