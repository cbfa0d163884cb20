import { MESSAGE_TYPES } from '@treadcast/common';
import { readCachedReading } from '../src/offline/readingCache';
import { updateSettings } from '../src/stores/settingsStore';
import { queueWatchEdit } from '../src/stores/watchStore';
import { NOW_MS } from './support/builders';
import { renderApp, restartApp } from './support/renderApp';
import { BENT_CREEK_WATCH, createFreeContext, returnToForeground } from './support/watches';

function buildMessage(id, type = 'ready') {
  return { id, type, title: 'Title', body: 'Body', url: 'treadcast://networks/bent-creek' };
}

let context;

function listDisplayedIds() {
  return context.services.notifier.displayedMessages.map(message => message.id);
}

function runBackgroundTask() {
  return context.services.backgroundScheduler.runTask();
}

beforeEach(() => {
  context = createFreeContext();
  context.account.messages = [buildMessage(1)];
});

test.each(MESSAGE_TYPES)('displays a %s message', async type => {
  await context.services.push.emitMessage(buildMessage(1, type));
  expect(context.services.notifier.displayedMessages).toMatchObject([{ type }]);
});

test('displays new messages at launch and on foreground', async () => {
  await renderApp(context);
  context.account.messages.push(buildMessage(2));
  await returnToForeground();
  expect(listDisplayedIds()).toEqual([1, 2]);
});

test('a restart repeats no message', async () => {
  await renderApp(context);
  await restartApp(context);
  expect(listDisplayedIds()).toEqual([1]);
});

test('concurrent polls repeat no message', async () => {
  const { push } = context.services;
  await Promise.all([push.pollMessages(), push.pollMessages(), runBackgroundTask()]);
  expect(listDisplayedIds()).toEqual([1]);
});

test('a message that fails to display is delivered again', async () => {
  jest
    .spyOn(context.services.notifier, 'displayMessage')
    .mockRejectedValueOnce(new Error('Failed'));
  await runBackgroundTask();
  await runBackgroundTask();
  expect(listDisplayedIds()).toEqual([1]);
});

test('displays nothing without the permission', async () => {
  context.services.notifier.permission = 'denied';
  await runBackgroundTask();
  expect(listDisplayedIds()).toEqual([]);
});

describe('the background task', () => {
  test('caches the watched readings', async () => {
    await runBackgroundTask();
    expect(await readCachedReading('bent-creek', NOW_MS)).not.toBeNull();
  });

  test('sends nothing before onboarding is complete', async () => {
    updateSettings({ hasCompletedOnboarding: false });
    await runBackgroundTask();
    expect(context.api.history).toHaveLength(0);
  });

  test('sends pending edits', async () => {
    queueWatchEdit({ type: 'remove', watch: BENT_CREEK_WATCH });
    await runBackgroundTask();
    expect(context.account.watches).toEqual([]);
  });

  test('displays messages even if its other requests fail', async () => {
    context.api.onGet('/watches').reply(503).onGet('/entitlement').reply(503);
    await runBackgroundTask();
    expect(listDisplayedIds()).toEqual([1]);
  });
});
