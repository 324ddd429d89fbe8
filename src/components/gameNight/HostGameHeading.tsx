import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { HostGameType } from '../../host-mode/types';
import { createStyles } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { getHostGameAppearance } from './catalog';

interface HostGameHeadingProps extends PropsWithChildren {
  type: HostGameType;
  title: string;
  subtitle: string;
}

export function HostGameHeading({ type, title, subtitle, children }: HostGameHeadingProps) {
  const styles = useStyles();
  const { icon, tint } = getHostGameAppearance(type);
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tint={tint} size={44} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
