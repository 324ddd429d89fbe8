import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toastStore';
import { getDeviceTimeZone } from '../../utils/dates';
import {
  buildPlanFields,
  type PlanFields,
  type PlanFormErrors,
  type PlanFormValues,
} from './planForm';

export type PlanForm = ReturnType<typeof usePlanForm>;

/** `savedStartsAt` is accepted even if it has passed, so that a running plan can be edited. */
export function usePlanForm(initialValues: PlanFormValues, savedStartsAt?: string) {
  const { t } = useTranslation('plans');
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<PlanFormErrors>({});
  const [isDirty, setIsDirty] = useState(false);

  const updateValues = (changes: Partial<PlanFormValues>) => {
    setValues((current) => ({ ...current, ...changes }));
    setErrors({});
    setIsDirty(true);
  };

  // The toast is for a field that is scrolled out of view.
  const reportErrors = (fieldErrors: PlanFormErrors) => {
    setErrors(fieldErrors);
    showToast(t('form.checkFields'));
  };

  /** Returns the request fields, or shows the errors and returns null. */
  const validateFields = (): PlanFields | null => {
    if (!values.venue) {
      reportErrors({ venue: 'venueRequired' });
      return null;
    }
    const fields = buildPlanFields(values, values.venue);
    const startMs = Date.parse(fields.startsAt);
    const isUnchanged = savedStartsAt !== undefined && startMs === Date.parse(savedStartsAt);
    if (startMs <= Date.now() && !isUnchanged) {
      reportErrors({ start: 'startInPast' });
      return null;
    }
    return fields;
  };

  const timeZone = values.venue?.timeZone ?? getDeviceTimeZone();
  return { values, errors, timeZone, isDirty, updateValues, validateFields };
}
