import type { ReactNode } from 'react';

import type { IconName, Tint } from '../../theme';
import { CardHeading } from '../CardHeading';
import { IconTile } from '../IconTile';

interface GameHeadingProps {
  appearance: { icon: IconName; tint: Tint };
  title: string;
  subtitle: string;
  action?: ReactNode;
}

export function GameHeading({ appearance: { icon, tint }, ...headingProps }: GameHeadingProps) {
  return <CardHeading leading={<IconTile icon={icon} tint={tint} size={44} />} {...headingProps} />;
}
