import { screen } from '@testing-library/react-native';
import { readCachedReading } from '../src/offline/readingCache';
import { queueWatchEdit } from '../src/stores/watchStore';
import { buildLocalTime, NOW_MS } from './support/builders';
import {
  advanceTime,
  createTestContext,
  openNetwork,
  pressControl,
  renderApp,
  restartApp,
} from './support/renderApp';
import {
  BENT_CREEK_WATCH,
  createFreeContext,
  listRequests,
  openWatchedTab,
  renderWatchedTab,
  returnToForeground,
  toggleAlert,
} from './support/watches';

function buildRejection(status, code) {
  return [status, { error: { code, message: 'Rejected' } }];
}

async function renderAndWatch(editReply = null) {
  const context = createTestContext();
  context.account.editReply = editReply;
  await renderApp(context);
  await openNetwork();
  await pressControl('Watch');
  await advanceTime(0);
  return context;
}

test('a new watch has its ready alert on', async () => {
  const { account } = await renderAndWatch();
  expect(account.watches).toMatchObject([{ networkId: 'bent-creek', readyAlert: true }]);
});

test('pressing the button again removes the watch', async () => {
  const { account } = await renderAndWatch();
  await pressControl('Watching');
  await advanceTime(0);
  expect(account.watches).toEqual([]);
});

test('a rejected watch is rolled back with a message', async () => {
  await renderAndWatch(buildRejection(404, 'NETWORK_NOT_FOUND'));
  expect(screen.getByTestId('watch-button')).toHaveAccessibleName('Watch');
  expect(screen.getByText('Couldn’t watch Bent Creek. It’s no longer listed.')).toBeOnTheScreen();
});

test('a rejected toggle is rolled back', async () => {
  const { account } = await renderWatchedTab(createFreeContext());
  account.editReply = buildRejection(400, 'INVALID_REQUEST');
  await toggleAlert('bent-creek', 'Ready to ride');
  expect(screen.getByRole('switch', { name: 'Ready to ride' })).toBeChecked();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save your change to Bent Creek/);
});

test('a rejection in the background is reported at the next launch', async () => {
  const context = await renderAndWatch([503]);
  screen.unmount();
  context.account.editReply = buildRejection(403, 'WATCH_LIMIT_REACHED');
  await context.services.backgroundScheduler.runTask();
  await restartApp(context);
  expect(screen.getByTestId('toast')).toHaveTextContent(/reached your plan’s limit/);
});

describe.each([
  ['a 503', [503]],
  ['a captive portal’s page', [200, '<html></html>']],
])('after %s', (_description, editReply) => {
  test('an edit shows as pending across a restart', async () => {
    await restartApp(await renderAndWatch(editReply));
    await openWatchedTab();
    expect(screen.getByTestId('watch-card-bent-creek')).toHaveTextContent(/PRIME.*Waiting to sync/);
  });

  test('a removal is sent again', async () => {
    const context = createFreeContext();
    context.account.editReply = editReply;
    queueWatchEdit({ type: 'remove', watch: BENT_CREEK_WATCH });
    await renderApp(context);
    context.account.editReply = null;
    await advanceTime(30_000);
    expect(context.account.watches).toEqual([]);
  });
});

test('an edit waits for the response to the one before it', async () => {
  const delayedReply = new Promise(resolve => setTimeout(resolve, 5000, [200, BENT_CREEK_WATCH]));
  const { api, account } = await renderAndWatch(delayedReply);
  account.editReply = null;
  await pressControl(/^Watching/);
  expect(api.history.delete).toHaveLength(0);
  await advanceTime(5000);
  expect(api.history.delete).toHaveLength(1);
});

test('an edit during the first fetch of the list is not lost', async () => {
  const context = createTestContext();
  const { api, account } = context;
  api.onGet('/watches').reply(() => {
    return new Promise(resolve => setTimeout(resolve, 3000, [200, { ...account }]));
  });
  await renderApp(context);
  await openNetwork();
  await pressControl('Watch');
  await advanceTime(3000);
  expect(screen.getByTestId('watch-button')).toHaveAccessibleName('Watching');
  expect(account.watches).toHaveLength(1);
});

describe('the reading of a watched network', () => {
  const READING_URL = '/networks/bent-creek/reading';
  let context;

  beforeEach(async () => {
    context = createFreeContext();
    await renderApp(context);
  });

  test('is cached without being opened', async () => {
    expect(await readCachedReading('bent-creek', NOW_MS)).not.toBeNull();
  });

  test('is fetched on foreground if its model time has changed', async () => {
    const conditions = { ...BENT_CREEK_WATCH.conditions, modelTime: buildLocalTime(0) };
    context.account.watches = [{ ...BENT_CREEK_WATCH, conditions }];
    await returnToForeground();
    expect(listRequests(context.api, 'get', READING_URL)).toHaveLength(2);
  });

  test('is not fetched again while it is current', async () => {
    await returnToForeground();
    expect(listRequests(context.api, 'get', READING_URL)).toHaveLength(1);
  });
});
