import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HostGame } from '../../host-mode/types';
import { useIsShortScreen } from '../../hooks/games/useIsShortScreen';
import { createStyles, type IconName } from '../../theme';
import { StageText } from '../games/StageText';
import { Icon } from '../Icon';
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
  const iconSize = useIsShortScreen() ? 36 : 52;
  const appearance = getHostGameAppearance(game.type);
  return (
    <Stage
      tint={appearance.tint}
      figure={<Icon name={icon ?? appearance.icon} size={iconSize} color="onTint" />}
      title={title ?? getHostGameName(game.type)}
    >
      <View role="list" aria-label={t('lobby.howToPlay')} style={styles.rules}>
        {getHostGameRules(game).map((rule) => (
          <StageText
            key={rule}
            role="listitem"
            size={19}
            text={rule}
            weight="regular"
            color="onTint"
          />
        ))}
      </View>
    </Stage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rules: { gap: spacing.md, marginTop: spacing.xs },
}));
