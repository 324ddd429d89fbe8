import type { PropsWithChildren, ReactNode } from 'react';

import { createStyles, type Appearance } from '../../theme';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { IconTile } from '../IconTile';

interface SuggestionCardProps extends Appearance, PropsWithChildren {
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The frame of action cards and polls. Its texts are never cut, since members act on them. */
export function SuggestionCard(props: SuggestionCardProps) {
  const { icon, tint, title, subtitle, action, children } = props;
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <CardHeading
        leading={<IconTile icon={icon} tint={tint} size={44} />}
        title={title}
        subtitle={subtitle}
        action={action}
      />
      {children}
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { gap: 10 } }));
