import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, PlanPreview } from '../../api/plans';
import { Button } from '../../components/Button';
import { JoinLayout } from '../../components/invites/JoinLayout';
import { OpenStreetMapCredit } from '../../components/places/OpenStreetMapCredit';
import { AnswerButtons } from '../../components/plans/AnswerButtons';
import { PlanHero } from '../../components/plans/PlanHero';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useAnswerPlanInvite } from '../../hooks/plans/usePlanActions';
import { usePlanPreviewQuery } from '../../hooks/plans/usePlanQueries';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { createStyles } from '../../theme';

/** The preview behind a plan's link. It is shown signed out too. */
export function PlanInviteScreen({ navigation, route }: ScreenProps<'PlanInvite'>) {
  const { t } = useTranslation('plans');
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const query = usePlanPreviewQuery(route.params.code);
  const answerInvite = useAnswerPlanInvite(route.params.code);

  const openHome = () => navigation.reset({ routes: [{ name: isSignedIn ? 'Chats' : 'SignIn' }] });
  const openPlan = ({ id }: Plan) => navigation.replace('Plan', { planId: id });
  const action = isSignedIn ? (
    <AnswerButtons
      value={null}
      pendingValue={answerInvite.isPending ? answerInvite.variables : undefined}
      onAnswer={(answer) => answerInvite.mutate(answer, { onSuccess: openPlan })}
    />
  ) : (
    <Button label={t('preview.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );

  const renderPreview = ({ title, hostName: name, ...preview }: PlanPreview) => (
    <>
      <PlanHero
        plan={{ ...preview, title: title ?? t('preview.untitled', { name }) }}
        placeName={preview.placeName}
        byline={t('preview.invitedBy', { name })}
      />
      <Text variant="message" color="textMuted" align="center">
        {t('preview.hint')}
      </Text>
      {!isSignedIn && <AboutEmcee />}
      {preview.category && <OpenStreetMapCredit />}
    </>
  );

  return (
    <JoinLayout
      query={query}
      errorAction={{ label: t('preview.openApp'), onPress: openHome }}
      footer={action}
    >
      {renderPreview}
    </JoinLayout>
  );
}

function AboutEmcee() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <View style={styles.about}>
      <Logo />
      <Text variant="secondary" color="textMuted" align="center">
        {t('preview.about')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  about: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
}));
