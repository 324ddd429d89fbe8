import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, type ColorName } from '../theme';
import { Text } from './Text';

export function Logo({ size = 26, color = 'text' }: { size?: number; color?: ColorName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dotSize = size * 0.2;
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      <Text
        allowFontScaling={false}
        color={color}
        weight="bold"
        style={{ fontSize: size, lineHeight: size * 1.25, letterSpacing: size * -0.035 }}
      >
        {t('logo')}
      </Text>
      <View
        style={[
          styles.dot,
          { width: dotSize, height: dotSize, marginBottom: size * 0.24, marginLeft: size * 0.05 },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  logo: { flexDirection: 'row', alignItems: 'flex-end' },
  dot: { borderRadius: radii.pill, backgroundColor: colors.accent },
}));
