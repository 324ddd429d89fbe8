import type { MessageExcerpt } from '../../api/messages';
import { i18n, translateServerKey } from '../../i18n';

type GetName = (userId: string) => string;
type SystemEvent = NonNullable<MessageExcerpt['systemEvent']>;

/** The events whose `value` is an identifier, with the key prefix that translates it. */
const VALUE_KEY_PREFIXES: Record<string, string> = {
  room_type_changed: 'roomTypes',
  visibility_changed: 'visibility',
};

/** A param `xId` is also available to the translation as `xName`, the name of that user. */
function formatSystemEvent({ code, params }: SystemEvent, getName: GetName): string {
  const values: Record<string, unknown> = { ...params };
  for (const [name, value] of Object.entries(params)) {
    if (name.endsWith('Id')) values[name.replace(/Id$/, 'Name')] = getName(value);
  }
  if (params.count) values.count = Number(params.count);
  const keyPrefix = VALUE_KEY_PREFIXES[code];
  if (keyPrefix) values.value = translateServerKey(`${keyPrefix}.${params.value}`);
  return translateServerKey(`systemEvents.${code}`, values) ?? i18n.t('thread:preview.update');
}

export function stripMarkdown(markdown: string): string {
  return markdown
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^ {0,3}(#{1,6}|>|[-*+]) +/gm, '')
    .replace(/\*+|`+|~~/g, '');
}

/** One line of plain text for a quote or a row of the chats list, without the author. */
export function formatMessagePreview(message: MessageExcerpt, getName: GetName): string {
  if (message.isDeleted) return i18n.t('thread:message.deleted');
  if (message.systemEvent) return formatSystemEvent(message.systemEvent, getName);
  if (message.status !== 'complete') return i18n.t(`thread:preview.${message.status}`);
  const text = message.isFromAssistant ? stripMarkdown(message.text) : message.text;
  const line = text.replace(/\s+/g, ' ').trim();
  if (message.kind === 'text' || message.kind === 'system') {
    const cardLabel = message.card && translateServerKey(`cardPreviews.${message.card.type}`);
    return line || cardLabel || i18n.t('thread:preview.update');
  }
  const kindLabel = i18n.t(`thread:preview.${message.kind}`);
  return line ? `${kindLabel} · ${line}` : kindLabel;
}
