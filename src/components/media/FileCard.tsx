import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachmentKind } from '../../api/attachments';
import { createStyles, type IconName, type Tint } from '../../theme';
import { formatByteCount } from '../../utils/formatByteCount';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export const FILE_APPEARANCES: Record<AttachmentKind, { icon: IconName; tint: Tint }> = {
  image: { icon: 'image-outline', tint: 'sage' },
  video: { icon: 'videocam-outline', tint: 'coral' },
  file: { icon: 'document-text-outline', tint: 'sky' },
  voice: { icon: 'mic-outline', tint: 'amber' },
};

interface FileCardProps {
  kind: AttachmentKind;
  title: string;
  detail: string;
  trailing: ReactNode;
}

export function describeFile({ fileName, byteCount }: { fileName: string; byteCount: number }) {
  const extension = /\.(\w{1,5})$/.exec(fileName)?.[1];
  const size = formatByteCount(byteCount);
  return extension ? `${extension.toUpperCase()} · ${size}` : size;
}

export function FileCard({ kind, title, detail, trailing }: FileCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconTile {...FILE_APPEARANCES[kind]} size={44} />
      <View style={styles.lines}>
        <Text variant="label" numberOfLines={2} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  card: {
    width: 256,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.panel,
  },
  lines: { flex: 1, marginStart: 10 },
  trailing: { width: layout.touchTarget, alignItems: 'center' },
}));
