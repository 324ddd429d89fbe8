import { View } from 'react-native';

import { useLegalLinks } from '../../hooks/account/useLegalLinks';
import { openExternalUrl } from '../../services/externalLinks';
import { createStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function LegalLinks() {
  const styles = useStyles();
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.map(({ title, url }) => (
        <Touchable key={title} role="link" onPress={() => openExternalUrl(url)} style={styles.link}>
          <Text variant="caption" weight="medium" color="accentText">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: { minHeight: layout.touchTarget, justifyContent: 'center' },
}));
