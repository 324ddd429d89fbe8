import { useMutation } from '@tanstack/react-query';

import { draftEvent, type Occasion } from '../../api/plans';
import { i18n } from '../../i18n';

export type HostedOccasion = Exclude<Occasion, 'none'>;

export interface EventDraft {
  inviteText: string;
  checklist: string[];
  isTemplate: boolean;
}

interface EventDetails {
  occasion: HostedOccasion;
  title: string;
  placeName: string;
}

function buildTemplate(occasion: HostedOccasion): EventDraft {
  return {
    inviteText: i18n.t(`plans:templates.${occasion}.inviteText`),
    checklist: [...i18n.t(`plans:templates.${occasion}.checklist`, { returnObjects: true })],
    isTemplate: true,
  };
}

/** Asks the AI for a draft. Any failure gives the occasion's template instead. */
export function useEventDraft() {
  return useMutation({
    mutationFn: (details: EventDetails): Promise<EventDraft> =>
      draftEvent(details).then(
        (draft) => ({ ...draft, isTemplate: false }),
        () => buildTemplate(details.occasion),
      ),
  });
}
