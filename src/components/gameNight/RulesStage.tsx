import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HostGame } from '../../host-mode/types';
import { useStageFont } from '../../hooks/gameNight/useStageFont';
import { createStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getHostGameAppearance, getHostGameName, getHostGameRules } from './catalog';
import { Stage } from './Stage';

interface RulesStageProps {
  game: HostGame;
  /** Both default to the game's own. */
  title?: string;
  icon?: IconName;
}

export function RulesStage({ game, title, icon }: RulesStageProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const font = useStageFont(19);
  const appearance = getHostGameAppearance(game.type);
  return (
    <Stage
      tint={appearance.tint}
      figure={<Icon name={icon ?? appearance.icon} size={font.fontSize * 2.6} color="onTint" />}
      title={title ?? getHostGameName(game.type)}
    >
      <View role="list" aria-label={t('lobby.howToPlay')} style={styles.rules}>
        {getHostGameRules(game).map((rule) => (
          <Text key={rule} role="listitem" color="onTint" align="center" style={font}>
            {rule}
          </Text>
        ))}
      </View>
    </Stage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rules: { gap: spacing.md, marginTop: spacing.xs },
}));
