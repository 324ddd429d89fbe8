import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { useSendReport, type ReportTarget } from '../../hooks/moderation/useSendReport';
import { showToast } from '../../stores/toastStore';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

type Reason = Schemas['NewReport']['reason'];

const REASONS: Reason[] = ['spam', 'harassment', 'sexual', 'danger', 'other'];
const MAX_DETAILS_LENGTH = 1000;

interface ReportSheetProps {
  /** The message, the side or the user to report. Null closes the sheet. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  return target && <ReportForm target={target} onClose={onClose} />;
}

function getTitleKey(target: ReportTarget) {
  if ('messageId' in target) return 'report.messageTitle';
  return 'caseId' in target ? 'report.sideTitle' : 'report.userTitle';
}

function ReportForm({ target, onClose }: ReportSheetProps & { target: ReportTarget }) {
  const { t } = useTranslation('friends');
  const styles = useStyles();
  const sendReport = useSendReport(target);
  const [clientId] = useState(randomUUID);
  const [reason, setReason] = useState<Reason | null>(null);
  const [details, setDetails] = useState('');
  const title = t(getTitleKey(target));

  const confirmReport = () => {
    showToast(t('report.sent'));
    onClose();
  };
  const submitReport = () => {
    if (reason) sendReport.mutate({ clientId, reason, details }, { onSuccess: confirmReport });
  };

  return (
    <Sheet
      visible
      onClose={onClose}
      caption={t('report.caption')}
      title={title}
      padded={false}
      footer={
        <Button
          label={t('report.submit')}
          disabled={reason === null}
          loading={sendReport.isPending}
          onPress={submitReport}
        />
      }
    >
      <View role="radiogroup" aria-label={title}>
        {REASONS.map((option) => (
          <ListRow
            key={option}
            role="radio"
            title={t(`report.reasons.${option}`)}
            checked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <View style={styles.details}>
        {reason === 'danger' && (
          <Text role="alert" variant="secondary" color="danger">
            {t('report.emergency')}
          </Text>
        )}
        <TextField
          multiline
          label={t('report.details')}
          value={details}
          onChangeText={setDetails}
          maxLength={MAX_DETAILS_LENGTH}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
