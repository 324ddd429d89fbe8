import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { isPlanActive } from '../../hooks/plans/planState';
import { usePlanQuery } from '../../hooks/plans/usePlanQueries';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { openExternalUrl, openPhoneDialer } from '../../services/externalLinks';
import { createStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { formatWebsite } from '../places/placeText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatAttendance, formatShortPlanTime } from './planText';

const TILE_SIZE = 44;
const LINK_HIT_SLOP = { top: 8, bottom: 8 };

export function PinnedPlanBanner({ chat }: { chat: Pick<Schemas['Chat'], 'pinnedPlanId'> }) {
  return chat.pinnedPlanId ? <PinnedPlan planId={chat.pinnedPlanId} /> : null;
}

function PinnedPlan({ planId }: { planId: string }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(true);
  const plan = usePlanQuery(planId).data;
  if (!plan || !isPlanActive(plan)) return null;

  const { website, phone } = plan;
  const stateText = plan.state === 'on' ? formatAttendance(plan) : t(`states.${plan.state}`);
  const status = plan.isShowCancelled ? t('states.showCancelled') : stateText;
  return (
    <View role="group" aria-label={t('pinned.label')} style={styles.banner}>
      <View style={styles.column}>
        <View style={styles.content}>
          <Touchable onPress={() => navigation.navigate('Plan', { planId })} style={styles.summary}>
            <IconTile icon="calendar-outline" tint="amber" size={isExpanded ? TILE_SIZE : 28} />
            <View style={styles.content}>
              <Text variant="label" weight="semibold" numberOfLines={isExpanded ? 3 : 1}>
                {plan.placeName} · {formatShortPlanTime(plan)}
              </Text>
              {isExpanded && (
                <Text variant="caption" color="textMuted" numberOfLines={3}>
                  {[plan.address, status].filter(Boolean).join(' · ')}
                </Text>
              )}
            </View>
          </Touchable>
          {isExpanded && (website || phone) ? (
            <View style={styles.links}>
              {website ? (
                <Link label={formatWebsite(website)} onPress={() => openExternalUrl(website)} />
              ) : null}
              {phone ? <Link label={phone} onPress={() => openPhoneDialer(phone)} /> : null}
            </View>
          ) : null}
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          iconSize={18}
          label={t(isExpanded ? 'pinned.collapse' : 'pinned.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

function Link({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable role="link" hitSlop={LINK_HIT_SLOP} onPress={onPress} style={styles.link}>
      <Text variant="caption" color="accentText" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  banner: { alignItems: 'center', paddingVertical: 6, backgroundColor: colors.accentSoft },
  column: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  content: { flex: 1 },
  summary: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingStart: TILE_SIZE + spacing.md,
  },
  link: { maxWidth: '100%', minHeight: 28, justifyContent: 'center' },
}));
