import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../hooks/plans/planForm';
import type { PlanForm } from '../../hooks/plans/usePlanForm';
import { createStyles } from '../../theme';
import { SectionLabel } from '../SectionLabel';
import { TextField } from '../TextField';
import { StartField } from './StartField';
import { VenueField } from './VenueField';

interface PlanFormFieldsProps {
  form: PlanForm;
  /** The title that the plan gets if the field stays empty. */
  defaultTitle?: string;
}

/** The place, time and title of a plan, for an unpadded screen. */
export function PlanFormFields({ form, defaultTitle }: PlanFormFieldsProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <>
      <SectionLabel inset>{t('form.where')}</SectionLabel>
      <VenueField form={form} />
      <StartField form={form} />
      <TextField
        label={t('form.title')}
        placeholder={defaultTitle ?? form.values.venue?.name ?? t('form.titlePlaceholder')}
        value={form.values.title}
        onChangeText={(title) => form.updateValues({ title })}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        containerStyle={styles.title}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
