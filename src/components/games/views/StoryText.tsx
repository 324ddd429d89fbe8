import type { GameViews } from '../../../api/games';
import { Text } from '../../Text';

export type StoryLines = GameViews['escalated']['stories'][number]['lines'];

/** A story as one paragraph, with the host's lines emphasized. */
export function StoryText({ lines }: { lines: StoryLines }) {
  return (
    <Text selectable variant="message">
      {lines.map(({ text, authorId }, index) => (
        <Text key={index} variant="message" weight={authorId === null ? 'medium' : undefined}>
          {index > 0 && ' '}
          {text}
        </Text>
      ))}
    </Text>
  );
}
