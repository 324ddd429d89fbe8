import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { PlanAnswer } from '../../api/plans';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playHaptic } from '../../services/haptics';
import { createStyles } from '../../theme';
import { Button, type ButtonProps } from '../Button';

const ANSWERS = ['yes', 'maybe', 'no'] as const;
const MIN_WIDTH_FOR_ICON = 360;

interface AnswerButtonsProps {
  value: PlanAnswer | null;
  /** The answer that is being sent. */
  pendingValue?: PlanAnswer;
  size?: ButtonProps['size'];
  onAnswer: (answer: PlanAnswer) => void;
}

export function AnswerButtons({ value, pendingValue, size, onAnswer }: AnswerButtonsProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const isOnline = useIsOnline();
  const getVariant = (answer: PlanAnswer) => {
    if (answer === value) return 'inverse';
    return value === null && answer === 'yes' ? 'primary' : 'secondary';
  };
  return (
    <View role="radiogroup" aria-label={t('plan.question')} style={styles.group}>
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          role="radio"
          aria-checked={answer === value}
          size={size}
          variant={getVariant(answer)}
          icon={answer === value && hasRoomForIcon ? 'checkmark' : undefined}
          label={t(`answers.${answer}`)}
          loading={answer === pendingValue}
          disabled={!isOnline || pendingValue !== undefined}
          onPress={() => {
            playHaptic('selection');
            onAnswer(answer);
          }}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '30%' },
}));
