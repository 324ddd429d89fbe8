import type { Message } from '../../api/messages';
import type { OutboxEntry } from '../../messaging/outbox';
import { buildMessage, CHAT_ID } from '../../testing/messages';
import { buildThreadRows } from './threadRows';

const ENTRY: OutboxEntry = {
  clientId: 'client-1',
  chatId: CHAT_ID,
  createdAt: '2027-01-08T18:00:00Z',
  status: 'queued',
  content: { text: 'Hi' },
};

function buildRows(
  messages: Message[],
  { entries = [] as OutboxEntry[], unread = { after: 0, until: 0 }, hasOlder = false } = {},
) {
  const thread = { messages, hasOlder, hasNewer: false, version: 0, syncEpoch: 'initial' };
  return buildThreadRows(thread, entries, 'user-sam', unread);
}

it('groups consecutive messages of one author', () => {
  const rows = buildRows([buildMessage(1), buildMessage(2), buildMessage(3, { authorId: 'theo' })]);

  expect(rows).toMatchObject([
    { startsGroup: true, endsGroup: false },
    { startsGroup: false, endsGroup: true },
    { startsGroup: true, endsGroup: true },
  ]);
});

it('starts a new group after more than five minutes', () => {
  const rows = buildRows([buildMessage(1), buildMessage(2, { createdAt: '2027-01-08T18:05:01Z' })]);

  expect(rows[1]?.startsGroup).toBe(true);
});

it('separates days at local midnight', () => {
  const localTimes = ['2027-01-08T23:58', '2027-01-08T23:59', '2027-01-09T00:00'];

  const rows = buildRows(localTimes.map((createdAt, index) => buildMessage(index, { createdAt })));

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

it('puts the divider at the first unread message of another member', () => {
  const messages = [buildMessage(1), buildMessage(2, { authorId: 'user-sam' }), buildMessage(3)];

  const rows = buildRows(messages, { unread: { after: 1, until: 3 } });

  expect(rows.map((row) => row.startsUnread)).toEqual([false, false, true]);
});

it('puts no divider at a message that arrived after the thread opened', () => {
  const rows = buildRows([buildMessage(1), buildMessage(2)], { unread: { after: 1, until: 1 } });

  expect(rows.map((row) => row.startsUnread)).toEqual([false, false]);
});

it('puts no divider while the first unread message is not loaded', () => {
  const rows = buildRows([buildMessage(80)], { unread: { after: 1, until: 80 }, hasOlder: true });

  expect(rows[0]?.startsUnread).toBe(false);
});

it('shows a message once while it is both stored and in the outbox', () => {
  const message = buildMessage(1, { authorId: 'user-sam', clientId: ENTRY.clientId });

  expect(buildRows([message], { entries: [ENTRY] })).toMatchObject([{ source: message }]);
});

it("does not confuse another member's client id with the user's", () => {
  const message = buildMessage(1, { clientId: ENTRY.clientId });

  expect(buildRows([message], { entries: [ENTRY] })).toHaveLength(2);
});
