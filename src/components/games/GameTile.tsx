import { View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createStyles, tints, type IconName, type Tint } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface GameTileProps {
  name: string;
  detail: string;
  icon: IconName;
  tint: Tint;
  selected: boolean;
  onPress: () => void;
}

/** One of two tiles in a wrapping row, or one of five in the wide layout. */
export function GameTile({ name, detail, icon, tint, selected, onPress }: GameTileProps) {
  const styles = useStyles();
  const flexBasis = useIsWideLayout() ? '17%' : '40%';
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${detail}`}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis, backgroundColor: tints[tint] },
        selected && styles.selected,
      ]}
    >
      <View style={styles.icons}>
        <Icon name={icon} size={24} color="onTint" />
        {selected && <Icon name="checkmark-circle" size={22} color="onTint" />}
      </View>
      <View>
        <Text weight="semibold" color="onTint" maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        <Text variant="caption" color="onTint" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 108,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: 10,
    borderWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.lg,
  },
  selected: { borderColor: colors.text },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
