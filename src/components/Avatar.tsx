import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { resolveApiUrl } from '../config';
import { createStyles, getPersonTint, tints } from '../theme';
import { getInitial } from '../utils/initials';
import { Icon } from './Icon';
import { Text } from './Text';

export interface AvatarPerson {
  id: string;
  displayName: string;
  avatarUrl?: string | null;
}

interface AvatarProps {
  /** Null or undefined shows the placeholder of a deleted or unknown user. */
  person: AvatarPerson | null | undefined;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ person, size = 40, style }: AvatarProps) {
  const styles = useStyles();
  const frameStyle = [styles.frame, { width: size, height: size }];
  if (!person) {
    return (
      <View aria-hidden style={[frameStyle, style]}>
        <Icon name="person" size={size * 0.45} color="textMuted" />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      style={[frameStyle, { backgroundColor: tints[getPersonTint(person.id)] }, style]}
    >
      <Text
        allowFontScaling={false}
        color="onTint"
        weight="semibold"
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {getInitial(person.displayName)}
      </Text>
      {person.avatarUrl ? (
        <Image
          accessibilityLabel={person.displayName}
          source={resolveApiUrl(person.avatarUrl)}
          recyclingKey={person.id}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** The avatar of the AI host. */
export function HostAvatar({ size = 24 }: { size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.host, { width: size, height: size }]}>
      <Icon name="sparkles" size={size * 0.56} color="onTint" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  host: { backgroundColor: colors.accent },
}));
