import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HostPlayer } from '../../host-mode/types';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { createStyles, getPersonTint } from '../../theme';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { toAvatarPerson } from '../games/scoreboard/standings';
import { shortenName } from '../games/shortenName';
import { Stage } from './Stage';

const CONFIRM_DELAY_MS = 600;

export function HandoverStage({ player }: { player: HostPlayer }) {
  const { t } = useTranslation('gameNight');
  const styles = useStyles();
  return (
    <Stage
      tint={getPersonTint(player.id)}
      figure={<Avatar person={toAvatarPerson(player)} size={104} style={styles.avatar} />}
      caption={t('handover.title')}
      title={shortenName(player.name)}
    />
  );
}

/** The buttons start disabled, so that the last player's double tap does not reveal a secret. */
export function HandoverControls({ player, isVoter }: { player: HostPlayer; isVoter: boolean }) {
  const { t } = useTranslation('gameNight');
  const dispatch = useHostDispatch();
  const [isEnabled, setIsEnabled] = useState(false);
  const name = shortenName(player.name);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      <Button
        label={t('handover.confirm', { name })}
        disabled={!isEnabled}
        onPress={() => dispatch({ type: 'continue' })}
      />
      {isVoter && (
        <Button
          label={t('handover.skipVoter', { name })}
          variant="ghost"
          disabled={!isEnabled}
          onPress={() => dispatch({ type: 'skipVoter' })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { backgroundColor: colors.white },
}));
