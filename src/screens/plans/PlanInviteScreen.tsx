import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, PlanPreview } from '../../api/plans';
import { Button } from '../../components/Button';
import { JoinLayout } from '../../components/invites/JoinLayout';
import { Logo } from '../../components/Logo';
import { IconNote } from '../../components/places/IconNote';
import { OpenStreetMapCredit } from '../../components/places/OpenStreetMapCredit';
import { AnswerButtons } from '../../components/plans/AnswerButtons';
import { PlanHero } from '../../components/plans/PlanHero';
import { useAnswerPlanInvite } from '../../hooks/plans/usePlanActions';
import { usePlanPreviewQuery } from '../../hooks/plans/usePlanQueries';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { createStyles } from '../../theme';

/** The preview behind a plan's link. It is shown signed out too. */
export function PlanInviteScreen({ navigation, route }: ScreenProps<'PlanInvite'>) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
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
    <View style={styles.preview}>
      {!isSignedIn && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <PlanHero
        plan={{ ...preview, title: title ?? t('preview.untitled', { name }) }}
        placeName={preview.placeName}
        byline={t('preview.invitedBy', { name })}
      />
      <View style={styles.notes}>
        <IconNote icon="lock-closed-outline" variant="secondary">
          {t('preview.hint')}
        </IconNote>
        <IconNote icon="chatbubbles-outline" variant="secondary">
          {t('preview.about')}
        </IconNote>
      </View>
      {preview.category && <OpenStreetMapCredit />}
    </View>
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

const useStyles = createStyles(({ spacing }) => ({
  preview: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  logo: { alignSelf: 'center' },
  notes: { gap: spacing.md, paddingHorizontal: spacing.xs },
}));
