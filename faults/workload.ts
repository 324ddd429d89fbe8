import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Deployment } from './deployment';
import type { Device } from './device';
import type { Proxy } from './proxy';
import type { Fault } from './schedule';
import { waitUntilPasses } from './waiting';

export interface Workload {
  deployment: Deployment;
  proxy: Proxy;
  devices: Device[];
  schedule: Fault[];
  messageCount: number;
}

export const HOST_MENTION = '@emcee';
/** The loopback model ends its stream early for a prompt with these words. */
const MODEL_FAILURE_MARKER = 'cut the stream';
const POLL_INTERVAL_MS = 10;

function sendText(device: Device, text: string): void {
  const uniqueText = `${text} ${device.sentTexts.length}`;
  device.sentTexts.push(uniqueText);
  device.outbox.add({ chatId: device.chatId, content: { text: uniqueText } });
}

async function waitForOutboxes(devices: Device[], maxEntryCount: number): Promise<void> {
  await waitUntilPasses(() => {
    const entryCount = devices.flatMap(({ outbox }) => outbox.store.getState().entries).length;
    assert.ok(entryCount <= maxEntryCount, `The outboxes still hold ${entryCount} messages`);
  }, POLL_INTERVAL_MS);
}

async function waitForStreamingReply(device: Device): Promise<void> {
  let isStreaming = false;
  const unsubscribe = device.socket.subscribe('message:delta', () => (isStreaming = true));
  await waitUntilPasses(() => assert.ok(isStreaming, 'No reply is streaming'), POLL_INTERVAL_MS);
  unsubscribe();
}

async function injectFault({ deployment, proxy }: Workload, fault: Fault): Promise<void> {
  if (fault.target === 'connections') return proxy.dropConnections();
  if (fault.target === 'responses') return proxy.dropResponses();
  await deployment.runCommand('stop', fault.target);
  await sleep(fault.downtimeMs);
  await deployment.runCommand('start', fault.target);
}

/** For each fault, queues messages and a request to the host, and injects it part of the way. */
export async function sendMessagesUnderFaults(workload: Workload): Promise<void> {
  const { devices, schedule, messageCount } = workload;
  const batchSize = Math.ceil(messageCount / schedule.length);
  const getDevice = (index: number) => devices[index % devices.length]!;
  for (const [stepIndex, fault] of schedule.entries()) {
    const requester = getDevice(stepIndex);
    sendText(requester, `${HOST_MENTION} ${stepIndex % 3 === 2 ? MODEL_FAILURE_MARKER : 'hello'}`);
    // A later reply can be queued behind an interrupted one, so only the first is awaited.
    if (stepIndex === 0) await waitForStreamingReply(requester);
    for (let index = 1; index < batchSize; index += 1) sendText(getDevice(index), 'Message');
    await waitForOutboxes(devices, batchSize * (1 - fault.deliveredFraction));
    console.log(`Fault ${stepIndex + 1} of ${schedule.length}: ${fault.target}`);
    await injectFault(workload, fault);
    await waitForOutboxes(devices, 0);
  }
}
