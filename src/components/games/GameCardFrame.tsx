import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { Card } from '../Card';

interface GameCardFrameProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A game's card in the thread, with its loading and error states. */
export function GameCardFrame<Data>({ query, children }: GameCardFrameProps<Data>) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  if (query.data === undefined) {
    return <CardPlaceholder query={query} height={118} errorText={t('card.unavailable')} />;
  }
  return <Card style={styles.card}>{children(query.data)}</Card>;
}

const useStyles = createStyles(() => ({ card: { gap: 10 } }));
