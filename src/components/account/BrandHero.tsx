import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, tints } from '../../theme';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { Text } from '../Text';

const TILES = [
  { icon: 'chatbubbles', tint: 'sky', rotate: '-10deg' },
  { icon: 'game-controller', tint: 'amber', rotate: '4deg' },
  { icon: 'calendar', tint: 'sage', rotate: '12deg' },
] as const;

const COMPACT_WINDOW_HEIGHT = 640;

export function BrandHero() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.hero}>
      <View style={styles.tiles}>
        {TILES.map(({ icon, tint, rotate }) => (
          <View
            key={icon}
            style={[styles.tile, { backgroundColor: tints[tint], transform: [{ rotate }] }]}
          >
            <Icon name={icon} size={30} color="onTint" />
          </View>
        ))}
      </View>
      <Logo size={isCompact ? 48 : 62} />
      <Text variant="message" color="textMuted" align="center" style={styles.tagline}>
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  tiles: { flexDirection: 'row', marginBottom: spacing.lg },
  tile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -4,
    borderRadius: radii.xl,
  },
  tagline: { fontSize: 18, lineHeight: 27 },
}));
