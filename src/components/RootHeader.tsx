import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles } from '../theme';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

interface RootHeaderProps {
  /** Replaces the menu button and the logo in the wide layout, where the drawer has the logo. */
  title: string;
  actions?: ReactNode;
}

/** The header of a screen that the drawer lists. */
export function RootHeader({ title, actions }: RootHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  return (
    <HeaderBar>
      {isWide ? (
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : (
        <>
          <View style={styles.side}>
            <IconButton
              icon="menu"
              label={t('actions.openMenu')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          </View>
          <Logo />
        </>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </HeaderBar>
  );
}

const useStyles = createStyles(() => ({
  title: { marginStart: 10 },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
}));
