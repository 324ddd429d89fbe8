import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles } from '../../theme';
import { Avatar, HostAvatar, type AvatarPerson } from '../Avatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The `id` of the AI host among the people who can be mentioned. */
export const HOST_ID = 'host';

interface MentionSuggestionsProps {
  people: AvatarPerson[];
  onSelect(person: AvatarPerson): void;
}

export function MentionSuggestions({ people, onSelect }: MentionSuggestionsProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {people.map((person) => (
        <Touchable
          key={person.id}
          feedback="highlight"
          aria-label={t('composer.mention', { name: person.displayName })}
          onPress={() => onSelect(person)}
          style={styles.row}
        >
          {person.id === HOST_ID ? <HostAvatar size={28} /> : <Avatar person={person} size={28} />}
          <Text numberOfLines={1} style={styles.name}>
            {person.displayName}
          </Text>
          {person.id === HOST_ID && (
            <Text variant="caption" color="textMuted">
              {t('composer.hostRole')}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  content: { padding: spacing.xs },
  // Three and a half rows fit above the keyboard of a small phone.
  list: {
    flexGrow: 0,
    maxHeight: 3.5 * layout.touchTarget,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: radii.xl,
  },
  name: { flexShrink: 1 },
}));
