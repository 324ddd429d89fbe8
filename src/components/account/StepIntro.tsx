import { View } from 'react-native';

import { createStyles, type Appearance } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface StepIntroProps extends Appearance {
  title: string;
  message: string;
}

export function StepIntro({ icon, tint, title, message }: StepIntroProps) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tint={tint} style={styles.tile} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text variant="message" color="textMuted">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
  tile: { marginBottom: spacing.sm, transform: [{ rotate: '-6deg' }] },
  title: { fontSize: 25, lineHeight: 32 },
}));
