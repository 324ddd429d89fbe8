import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createStyles, useTheme, type Tint } from '../../theme';
import { formatLinkCode } from '../../utils/linkCodes';
import { Logo } from '../Logo';
import { Text } from '../Text';

const QR_CODE_SIZE = 132;
/** Leaves room for the share buttons in a window lower than `MIN_REGULAR_WINDOW_HEIGHT`. */
const COMPACT_QR_CODE_SIZE = 96;
const MIN_REGULAR_WINDOW_HEIGHT = 640;

const GRADIENT_END_TINTS: Record<Tint, Tint> = {
  amber: 'coral',
  coral: 'rose',
  rose: 'lilac',
  lilac: 'sky',
  sky: 'sage',
  sage: 'amber',
};

interface ShareCardProps extends PropsWithChildren {
  title: string;
  tint: Tint;
  link: { url: string; code: string };
  caption: string;
  /** The view to capture as an image. */
  ref: Ref<View>;
}

/** A link as a card with its QR code. It looks the same in both colour schemes. */
export function ShareCard({ title, tint, link, caption, ref, children }: ShareCardProps) {
  const { t } = useTranslation('invites');
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <LinearGradient
        colors={[tints[tint], tints[GRADIENT_END_TINTS[tint]]]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.card}
      >
        <Logo size={18} color="onTint" />
        <Text role="heading" weight="bold" color="onTint" align="center" style={styles.title}>
          {title}
        </Text>
        {children}
        <View style={styles.codes}>
          <View accessible role="img" aria-label={t('qrCode')}>
            <QRCode
              value={link.url}
              size={isCompact ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE}
              color={colors.onTint}
              backgroundColor={colors.white}
            />
          </View>
          <Text selectable variant="label" weight="semibold" color="onTint" style={styles.code}>
            {formatLinkCode(link.code)}
          </Text>
        </View>
        <Text variant="caption" color="onTint" align="center">
          {caption}
        </Text>
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xl },
  title: { fontSize: 26, lineHeight: 33, letterSpacing: -0.3 },
  codes: {
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: 2,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.white,
  },
  code: { letterSpacing: 1.5 },
}));
