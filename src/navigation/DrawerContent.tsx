import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountSummaryRow } from '../components/account/AccountSummaryRow';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme';
import { DRAWER_ENTRIES, type DrawerRouteName } from './drawerEntries';
import { findActiveEntryName } from './findActiveEntryName';
import { navigationRef } from './navigationRef';
import { HOME_ROUTE_NAMES, registeredRoutes } from './phases';

const HOME_ROUTE_NAME = HOME_ROUTE_NAMES.signedIn;

export function DrawerContent({ state, navigation, descriptors }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPermanent = Object.values(descriptors)[0]?.options.drawerType === 'permanent';
  const isVisible = useDrawerStatus() === 'open' || isPermanent;
  const stackRouteNames = state.routes[0]?.state?.routes.map(({ name }) => name) ?? [];
  const activeName = findActiveEntryName(stackRouteNames);

  const openEntry = (name: DrawerRouteName) => {
    // The home screen stays underneath, so that Android back returns to it.
    const names = name === HOME_ROUTE_NAME ? [name] : [HOME_ROUTE_NAME, name];
    navigationRef.dispatch(
      CommonActions.reset({ routes: names.map((routeName) => ({ name: routeName })) }),
    );
    navigation.closeDrawer();
  };

  return (
    <View
      role="navigation"
      aria-hidden={!isVisible}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Logo />
      </View>
      <ScrollView>
        {DRAWER_ENTRIES.filter(({ name }) => name in registeredRoutes).map(({ name, icon }) => {
          const DrawerBadge = registeredRoutes[name]?.DrawerBadge;
          const isActive = name === activeName;
          return (
            <Touchable
              key={name}
              feedback="highlight"
              aria-label={t(`drawer.${name}`)}
              accessibilityState={{ selected: isActive }}
              focusable={isVisible}
              onPress={() => openEntry(name)}
              style={[styles.entry, isActive && styles.activeEntry]}
            >
              <Icon name={icon} size={24} />
              <Text weight={isActive ? 'semibold' : 'regular'} style={styles.label}>
                {t(`drawer.${name}`)}
              </Text>
              {DrawerBadge && <DrawerBadge />}
            </Touchable>
          );
        })}
      </ScrollView>
      <AccountSummaryRow isVisible={isVisible} onPress={() => openEntry('Account')} />
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  drawer: { flex: 1, backgroundColor: colors.panel },
  header: {
    height: layout.headerHeight,
    justifyContent: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: 20,
  },
  entry: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 20,
  },
  activeEntry: { backgroundColor: colors.inset },
  label: { flex: 1 },
}));
