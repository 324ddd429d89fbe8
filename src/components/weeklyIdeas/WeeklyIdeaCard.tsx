import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeeklyAnswer, WeeklyIdea } from '../../api/weeklyIdeas';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAnswerWeeklyIdea, useCreatePlanFromIdea } from '../../hooks/weeklyIdeas/useWeeklyIdeas';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { categoryAppearances } from '../places/categoryAppearances';
import { PlaceDetailsSheet } from '../places/PlaceDetailsSheet';
import { formatReason } from '../places/placeText';
import { useCardStyles } from '../places/useCardStyles';
import { formatPlanTime } from '../plans/planText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function WeeklyIdeaCard({ idea }: { idea: WeeklyIdea }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const [isShowingPlace, setIsShowingPlace] = useState(false);
  const { friend, place } = idea;
  const title = t(`categories.${place.category}.withFriend`, { name: friend.displayName });
  const time = formatPlanTime({ startsAt: idea.suggestedAt, timeZone: place.timeZone });
  return (
    <Card
      role="group"
      aria-label={title}
      tone={idea.isMatch ? 'soft' : 'panel'}
      style={cardStyles.card}
    >
      <Touchable onPress={() => setIsShowingPlace(true)}>
        <CardHeading
          size="large"
          leading={
            <View>
              <IconTile {...categoryAppearances[place.category]} />
              <View style={styles.avatar}>
                <Avatar person={friend} size={22} />
              </View>
            </View>
          }
          title={title}
          subtitle={`${place.name}\n${time}`}
          trailing={<Icon name="information-circle-outline" size={20} color="textMuted" />}
        />
      </Touchable>
      {idea.isMatch ? <Match idea={idea} /> : <PrivateAnswer idea={idea} />}
      <PlaceDetailsSheet
        place={place}
        visible={isShowingPlace}
        onClose={() => setIsShowingPlace(false)}
      />
    </Card>
  );
}

function PrivateAnswer({ idea }: { idea: WeeklyIdea }) {
  const { t } = useTranslation('plans');
  const cardStyles = useCardStyles();
  const isOnline = useIsOnline();
  const answerIdea = useAnswerWeeklyIdea(idea.id);

  const renderAnswer = (answer: WeeklyAnswer) => {
    const isSelected = idea.myAnswer === answer;
    const idleVariant = answer === 'yes' && idea.myAnswer === null ? 'primary' : 'secondary';
    return (
      <Button
        role="radio"
        aria-checked={isSelected}
        size="small"
        variant={isSelected ? 'inverse' : idleVariant}
        icon={isSelected ? 'checkmark' : undefined}
        label={t(`weekly.answers.${answer}`)}
        loading={answerIdea.isPending && answerIdea.variables === answer}
        disabled={!isOnline || answerIdea.isPending}
        onPress={() => {
          playHaptic('selection');
          answerIdea.mutate(answer);
        }}
      />
    );
  };

  return (
    <>
      <Text variant="secondary">
        {idea.myAnswer
          ? t(`weekly.answered.${idea.myAnswer}`, { name: idea.friend.displayName })
          : formatReason(idea.reason, idea.place.timeZone)}
      </Text>
      <View role="radiogroup" aria-label={t('weekly.question')} style={cardStyles.actions}>
        {renderAnswer('yes')}
        {renderAnswer('not_this_week')}
      </View>
    </>
  );
}

function Match({ idea }: { idea: WeeklyIdea }) {
  const { t } = useTranslation('plans');
  const cardStyles = useCardStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const createPlan = useCreatePlanFromIdea(idea.id);

  const openPlan = (planId: string) => navigation.navigate('Plan', { planId });
  const makeOrOpenPlan = () => {
    if (idea.planId) openPlan(idea.planId);
    else createPlan.mutate(undefined, { onSuccess: (plan) => openPlan(plan.id) });
  };

  return (
    <>
      <Text variant="secondary">
        <Text variant="secondary" weight="semibold" color="accentText">
          {t('weekly.match')}
        </Text>{' '}
        {t('weekly.matchMessage', { name: idea.friend.displayName })}
      </Text>
      <View style={cardStyles.actions}>
        <Button
          size="small"
          label={t(idea.planId ? 'weekly.openPlan' : 'weekly.makePlan')}
          loading={createPlan.isPending}
          disabled={!isOnline && !idea.planId}
          onPress={makeOrOpenPlan}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  avatar: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
}));
