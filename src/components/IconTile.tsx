import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, tints, type IconName, type Tint } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Without a tint, the tile has the neutral inset colour. */
  tint?: Tint;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, tint, size = 52, style }: IconTileProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.29 },
        tint && { backgroundColor: tints[tint] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={tint ? 'onTint' : 'text'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset },
}));
