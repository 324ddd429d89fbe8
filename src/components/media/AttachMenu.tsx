import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, type IconName, type Tint } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ACTIONS = [
  { name: 'library', icon: 'images-outline', tint: 'sage' },
  { name: 'camera', icon: 'camera-outline', tint: 'amber' },
  { name: 'video', icon: 'videocam-outline', tint: 'coral' },
  { name: 'file', icon: 'document-text-outline', tint: 'sky' },
  { name: 'dictate', icon: 'chatbox-ellipses-outline', tint: 'rose' },
  { name: 'generate', icon: 'color-palette-outline', tint: 'lilac' },
] as const satisfies readonly { name: string; icon: IconName; tint: Tint }[];

export type AttachAction = (typeof ACTIONS)[number]['name'];

export function AttachMenu({ onSelect }: { onSelect(action: AttachAction): void }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <>
      <View style={styles.grid}>
        {ACTIONS.map(({ name, icon, tint }) => (
          <Touchable
            key={name}
            aria-label={t(`attach.${name}`)}
            onPress={() => onSelect(name)}
            style={styles.action}
          >
            <IconTile icon={icon} tint={tint} size={60} />
            <Text variant="secondary" align="center">
              {t(`attach.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('attach.limit')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  action: { width: '33.33%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
}));
