import type { Message } from '../../api/messages';
import { buildMessage } from '../../testing/messages';
import { formatMessagePreview } from './messageText';

const buildEvent = (code: string, value = '') => ({
  systemEvent: { code, params: { userId: 'user-noor', value } },
});

it.each<[Partial<Message>, string]>([
  [{ text: 'One\n\n*two*' }, 'One *two*'],
  [
    { text: '## Plan\n- **Ramen** at [Nori](https://nori.example)', isFromAssistant: true },
    'Plan Ramen at Nori',
  ],
  [{ text: '', isDeleted: true }, 'Message deleted'],
  [{ text: 'The view', kind: 'image' }, 'Photo · The view'],
  [buildEvent('room_type_changed', 'settle'), 'Noor changed the room to Settle It'],
  [buildEvent('chat_renamed', '$t(you) {{x}}'), 'Noor renamed the chat to “$t(you) {{x}}”'],
  [buildEvent('added_in_a_later_version'), 'Chat update'],
])('previews %j', (overrides, expectedText) => {
  expect(formatMessagePreview(buildMessage(1, overrides), () => 'Noor')).toBe(expectedText);
});
