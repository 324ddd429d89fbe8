import { useTranslation } from 'react-i18next';

import type { PlanFormErrors } from '../../hooks/plans/planForm';
import { Text } from '../Text';

export function FieldError({ code }: { code: PlanFormErrors[keyof PlanFormErrors] }) {
  const { t } = useTranslation('plans');
  if (!code) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {t(`form.${code}`)}
    </Text>
  );
}
