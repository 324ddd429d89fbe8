import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EventDraftEditor } from '../../components/plans/EventDraftEditor';
import { InviteeFields } from '../../components/plans/InviteeFields';
import { OccasionPicker } from '../../components/plans/OccasionPicker';
import { PlanFormFields } from '../../components/plans/PlanFormFields';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { getInitialStart } from '../../hooks/plans/planForm';
import {
  useEventDraft,
  type EventDraft,
  type HostedOccasion,
} from '../../hooks/plans/useEventDraft';
import { usePlanForm } from '../../hooks/plans/usePlanForm';
import { usePlanSubmission } from '../../hooks/plans/usePlanSubmission';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { getDeviceTimeZone } from '../../utils/dates';

export function HostEventScreen({ route }: ScreenProps<'HostEvent'>) {
  const { t } = useTranslation('plans');
  const isOnline = useIsOnline();
  const [initialStart] = useState(() => getInitialStart(getDeviceTimeZone()));
  const form = usePlanForm({ title: '', venue: null, start: initialStart });
  const submission = usePlanSubmission(route.params?.chatId, form.isDirty);
  const requestDraft = useEventDraft();
  const [occasion, setOccasion] = useState<HostedOccasion>('birthday');
  // Going back to the details keeps the edits made to an occasion's draft.
  const [drafts, setDrafts] = useState<Partial<Record<HostedOccasion, EventDraft>>>({});
  const [isReviewing, setIsReviewing] = useState(false);
  useAndroidBack(isReviewing, () => setIsReviewing(false));

  const draft = drafts[occasion];
  const defaultTitle = t(`occasions.${occasion}`);
  const title = form.values.title.trim() || defaultTitle;
  const storeDraft = (value: EventDraft) => setDrafts({ ...drafts, [occasion]: value });

  const startReview = async () => {
    const { venue } = form.values;
    if (!form.validateFields() || !venue) return;
    storeDraft(
      draft ?? (await requestDraft.mutateAsync({ occasion, title, placeName: venue.name })),
    );
    setIsReviewing(true);
  };

  const submitEvent = ({ inviteText, checklist }: EventDraft) => {
    const fields = form.validateFields();
    if (!fields) {
      setIsReviewing(false);
      return;
    }
    const items = checklist.filter((text) => text.trim() !== '');
    submission.submitPlan({ ...fields, title, occasion, inviteText, checklist: items });
  };

  if (isReviewing && draft) {
    return (
      <Screen
        key="review"
        header={
          <StackHeader
            title={t('event.review')}
            subtitle={title}
            onBack={() => setIsReviewing(false)}
          />
        }
        padded={false}
        footer={
          <Button
            label={submission.submitLabel}
            loading={submission.isSubmitting}
            disabled={!isOnline}
            onPress={() => submitEvent(draft)}
          />
        }
      >
        <EventDraftEditor draft={draft} onChange={storeDraft} />
      </Screen>
    );
  }

  return (
    <Screen
      key="details"
      header={<StackHeader title={t('hostEvent')} />}
      padded={false}
      footer={
        <Button
          icon="sparkles"
          label={t(requestDraft.isPending ? 'event.drafting' : 'event.draft')}
          loading={requestDraft.isPending}
          disabled={!isOnline}
          onPress={() => void startReview()}
        />
      }
    >
      <SectionLabel inset>{t('event.occasion')}</SectionLabel>
      <OccasionPicker value={occasion} onChange={setOccasion} />
      <PlanFormFields form={form} defaultTitle={defaultTitle} />
      <InviteeFields invitees={submission.invitees} />
    </Screen>
  );
}
