import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Looks like a search field, and opens the search screen. */
export function SearchButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('MessageSearch')} style={styles.button}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <Text color="textMuted">{t('actions.search')}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  button: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
