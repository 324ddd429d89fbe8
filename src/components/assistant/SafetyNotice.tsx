import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const NOTICE_APPEARANCES = {
  emergency_notice: { icon: 'medkit', color: 'danger', background: 'dangerSoft', role: 'alert' },
  custody_notice: { icon: 'briefcase-outline', color: 'text', background: 'inset', role: 'note' },
} as const;

type SafetyNoticeCode = keyof typeof NOTICE_APPEARANCES;

export function isSafetyNoticeCode(code: string | undefined): code is SafetyNoticeCode {
  return code !== undefined && code in NOTICE_APPEARANCES;
}

/** Replaces the plain system line of a message whose system event has `code`. */
export function SafetyNotice({ code }: { code: SafetyNoticeCode }) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, color, background, role } = NOTICE_APPEARANCES[code];
  return (
    <View accessible role={role} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          {t(`notices.${code}.title`)}
        </Text>
        <Text variant="secondary">{t(`notices.${code}.message`)}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.md },
  texts: { flex: 1, gap: 2 },
}));
