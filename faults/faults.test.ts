/** docs/faults.md describes this test and its settings. */
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { parseArgs } from 'node:util';

import { chatKeys } from '../src/api/chatKeys';
import type { ChatList, ChatSummary } from '../src/api/messages';
import type { ThreadState } from '../src/messaging/threadState';
import { startDeployment, type Deployment } from './deployment';
import { fetchThread, openDevice, type Device } from './device';
import { playGames } from './games';
import { startProxy, type Proxy } from './proxy';
import { buildSchedule } from './schedule';
import { waitUntilPasses } from './waiting';
import { HOST_MENTION, sendMessagesUnderFaults } from './workload';

const { values: options } = parseArgs({
  options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
});
const { messageCount, cycleCount } = options.short
  ? { messageCount: 450, cycleCount: 1 }
  : { messageCount: 10_000, cycleCount: 4 };

describe(`after ${messageCount} messages under the faults of seed ${options.seed}`, () => {
  let deployment: Deployment | undefined;
  let proxy: Proxy | undefined;
  const devices: Device[] = [];
  let gameResults: Promise<PromiseSettledResult<number>[]>;

  before(async () => {
    deployment = await startDeployment();
    proxy = await startProxy(deployment.webPorts);
    for (const { chatId, members } of deployment.chats) {
      for (const member of members) devices.push(await openDevice(proxy.url, chatId, member));
    }
    const devicesByChat = deployment.chats.map(({ chatId }) =>
      devices.filter((device) => device.chatId === chatId),
    );

    let isSending = true;
    gameResults = Promise.allSettled(
      devicesByChat.map((players, index) =>
        playGames({ devices: players, isAttended: index > 0, shouldContinue: () => isSending }),
      ),
    );
    const schedule = buildSchedule(Number(options.seed), cycleCount);
    await sendMessagesUnderFaults({ deployment, proxy, devices, schedule, messageCount });
    isSending = false;
  });

  after(async () => {
    devices.forEach((device) => device.close());
    proxy?.close();
    await deployment?.close();
  });

  test('every game finishes with one result per player', async (context) => {
    for (const result of await gameResults) {
      if (result.status === 'rejected') throw result.reason;
      context.diagnostic(`${result.value} games in one chat`);
    }
  });

  test('every request to the host gets one reply, complete or failed', async () => {
    for (const device of devices) {
      await waitUntilPasses(async () => {
        const replies = await fetchReplies(device);
        assert.deepEqual(
          replies.filter(({ status }) => status !== 'pending').map(({ replyTo }) => replyTo?.text),
          device.sentTexts.filter((text) => text.startsWith(HOST_MENTION)),
        );
      }, 3000);
    }
  });

  test('only complete replies are charged', async (context) => {
    const statuses: string[] = [];
    for (const device of devices) {
      const replies = await fetchReplies(device);
      const { aiReplies } = await device.api.get('/api/v1/me/usage');
      // Usage restarts at midnight UTC, which can fall inside a run.
      const periodStartMs = Date.parse(aiReplies.resetsAt) - 24 * 60 * 60 * 1000;
      const chargedReplies = replies.filter(
        ({ status, createdAt }) => status === 'complete' && Date.parse(createdAt) >= periodStartMs,
      );
      assert.equal(aiReplies.usedCount, chargedReplies.length);
      statuses.push(...replies.map(({ status }) => status));
    }
    context.diagnostic(`Replies: ${countValues(statuses)}`);
  });

  test('each member’s messages are stored once and in order', async () => {
    for (const device of devices) {
      const messages = (await fetchThread(device)).filter(
        ({ authorId, card }) => authorId === device.userId && card === null,
      );
      assert.deepEqual(
        messages.map(({ text }) => text),
        device.sentTexts,
      );
    }
  });

  test('each acknowledged message is stored as it was acknowledged', async () => {
    for (const device of devices) {
      const messagesById = new Map((await fetchThread(device)).map((item) => [item.id, item]));
      assert.deepEqual(
        device.acknowledgedMessages.map(({ id }) => messagesById.get(id)),
        device.acknowledgedMessages,
      );
    }
  });

  test('each device’s thread equals a fresh fetch', async () => {
    for (const device of devices) {
      const storedMessages = await fetchThread(device);
      await waitUntilPasses(() => {
        const queryKey = chatKeys.thread(device.chatId);
        const { messages, hasOlder } = device.queryClient.getQueryData<ThreadState>(queryKey)!;
        assert.deepEqual(messages, storedMessages.slice(hasOlder ? -messages.length : 0));
      });
    }
  });

  test('each device’s chats list equals a fresh fetch', async () => {
    for (const { api, queryClient } of devices) {
      const storedList = await api.get('/api/v1/chats');
      await waitUntilPasses(() =>
        assert.deepEqual(
          queryClient.getQueryData<ChatList>(chatKeys.list)?.chats.map(normalizeSummary),
          storedList.chats.map(normalizeSummary),
        ),
      );
    }
  });

  test('no fault causes an internal error or a sign-out', (context) => {
    const errorCodes = devices.flatMap((device) => device.errorCodes);
    context.diagnostic(`Errors: ${countValues(errorCodes)}`);
    assert.deepEqual(
      errorCodes.filter((code) => ['internal_server_error', 'unauthorized'].includes(code)),
      [],
    );
  });
});

async function fetchReplies(device: Device) {
  return (await fetchThread(device)).filter(({ requestedById }) => requestedById === device.userId);
}

/** The app stores a whole message where the server sends an excerpt. */
function normalizeSummary({ lastMessage, ...summary }: ChatSummary) {
  return { ...summary, lastMessage: [lastMessage?.id, lastMessage?.threadVersion] };
}

function countValues(values: string[]): string {
  return [...new Set(values)]
    .map((value) => `${values.filter((item) => item === value).length} ${value}`)
    .join(', ');
}
