import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasPlayerName, normalizePlayerName } from '../../host-mode/setup';
import type { HostContent } from '../../host-mode/types';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { createStyles } from '../../theme';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface PlayerListProps {
  playerNames: string[];
  limits: HostContent['limits'];
  onChange: (playerNames: string[]) => void;
}

export function PlayerList({ playerNames, limits, onChange }: PlayerListProps) {
  const { t } = useTranslation('gameNight');
  const styles = useStyles();
  const { displayName } = useCurrentUser();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const newName = normalizePlayerName(text);
  const isFull = playerNames.length >= limits.maxPlayers;

  const addPlayer = () => {
    if (newName === '') return;
    if (hasPlayerName(playerNames, newName)) {
      setError(t('setup.duplicateName', { name: newName }));
      return;
    }
    onChange([...playerNames, newName]);
    setText('');
  };

  return (
    <View style={styles.list}>
      {isFull ? (
        <Text variant="caption" color="textMuted">
          {t('setup.full', { count: limits.maxPlayers })}
        </Text>
      ) : (
        <TextField
          label={t('setup.playerName')}
          hideLabel
          placeholder={t('setup.playerPlaceholder')}
          hint={playerNames.length === 0 ? t('setup.noAccount') : undefined}
          error={error}
          icon="person-add-outline"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={limits.maxPlayerNameLength}
          returnKeyType="next"
          submitBehavior="submit"
          // react-native-web reads only this older prop.
          blurOnSubmit={false}
          value={text}
          onChangeText={(value) => {
            setText(value);
            setError(null);
          }}
          onSubmitEditing={addPlayer}
          trailing={
            <IconButton
              icon="add"
              label={t('setup.addPlayer')}
              variant={newName ? 'accent' : 'plain'}
              disabled={!newName}
              onPress={addPlayer}
            />
          }
        />
      )}
      <View style={styles.players}>
        {playerNames.map((name) => (
          <Chip
            key={name}
            label={name}
            aria-label={t('setup.removePlayer', { name })}
            trailingIcon="close"
            onPress={() => onChange(playerNames.filter((otherName) => otherName !== name))}
          />
        ))}
        {!isFull && !hasPlayerName(playerNames, displayName) && (
          <Chip
            label={t('setup.addMe')}
            icon="add"
            tone="soft"
            onPress={() => onChange([...playerNames, displayName])}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.xs },
  players: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
