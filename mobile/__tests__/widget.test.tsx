import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { getInstallId } from '../src/offline/installId';
import { storage } from '../src/offline/storage';
import { buildEntitlement } from './support/accountApi';
import { buildLocalTime, buildReading } from './support/builders';
import { reloadStores } from './support/device';
import { advanceTime, openNetwork, pressControl, renderApp, restartApp } from './support/renderApp';
import { createProContext, KOLO_WATCH, returnToForeground } from './support/watches';

let context;

function getWidgetRows() {
  return context.services.widgetBridge.snapshot.entries[0].rows;
}

beforeEach(async () => {
  context = createProContext();
  await renderApp(context);
});

describe('the widget', () => {
  test('shows both watches with their verdicts and model times', () => {
    expect(getWidgetRows()).toMatchObject([
      { name: 'Bent Creek', verdictLabel: 'PRIME', modelTimeLabel: 'Model time 11 AM' },
      { name: 'Kolo', verdictLabel: 'SOFT', modelTimeLabel: 'Model time 11 AM' },
    ]);
  });

  test('links each row to its detail', async () => {
    await restartApp({ ...context, initialUrl: getWidgetRows()[1].url });
    expect(await screen.findByRole('heading', { name: 'Kolo' })).toBeOnTheScreen();
  });

  test('follows the clock setting', async () => {
    await pressControl('Settings');
    await pressControl('24-hour', 'radio');
    expect(getWidgetRows()[0].modelTimeLabel).toBe('Model time 11:00');
  });

  test('follows an edit that is still pending', async () => {
    context.account.editReply = [503];
    await openNetwork();
    await pressControl('Watching');
    expect(getWidgetRows()).toMatchObject([{ name: 'Kolo' }]);
  });

  test('follows a newer reading', async () => {
    const reading = buildReading({ modelTime: buildLocalTime(0), getPoint: () => ({ score: 5 }) });
    context.api.onGet('/networks/bent-creek/reading').reply(200, reading);
    await openNetwork();
    await advanceTime(0);
    expect(getWidgetRows()[0].verdictLabel).toBe('STAY OFF');
  });

  test('lists the active watch first after a lapse', async () => {
    context.account.entitlement = buildEntitlement(-1);
    context.account.selectedNetworkId = 'kolo';
    await returnToForeground();
    expect(getWidgetRows()).toMatchObject([{ name: 'Kolo' }, { name: 'Bent Creek' }]);
  });

  test('is updated by the background task', async () => {
    screen.unmount();
    context.account.watches = [KOLO_WATCH];
    await context.services.backgroundScheduler.runTask();
    expect(getWidgetRows()).toMatchObject([{ name: 'Kolo' }]);
  });

  test('is written at launch without loading a cached reading', async () => {
    screen.unmount();
    await reloadStores();
    context.services.widgetBridge.snapshot = null;
    const readSpies = [jest.spyOn(storage, 'getItem'), jest.spyOn(storage, 'getMany')];
    await renderApp(context);
    const readKeys = readSpies.flatMap(spy => spy.mock.calls.flat(2));
    expect(getWidgetRows()).toHaveLength(2);
    expect(readKeys.filter(key => key.startsWith('reading:'))).toEqual([]);
  });
});

describe('the shortcut', () => {
  function launchShortcut() {
    return restartApp({ ...context, initialUrl: 'treadcast://watched/summary' });
  }

  test('gets the credentials for its own request', async () => {
    expect(context.services.widgetBridge.credentials).toEqual({
      apiUrl: context.services.apiUrl,
      installId: await getInstallId(),
    });
  });

  test('summarizes the refreshed watches', async () => {
    context.account.watches = [KOLO_WATCH];
    await launchShortcut();
    expect(await screen.findByTestId('watch-summary')).toHaveTextContent(
      'Kolo: soft. Model time 11 AM.',
    );
  });

  test('falls back to the cache after 10 seconds', async () => {
    context.api.onGet('/watches').reply(() => new Promise(() => {}));
    await launchShortcut();
    await advanceTime(9000);
    expect(screen.queryByTestId('watch-summary')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByTestId('watch-summary')).toHaveTextContent(/Bent Creek: prime. Kolo: soft/);
    expect(screen.getAllByText('Offline · model time 11 AM')).toHaveLength(2);
  });

  test('uses the cache at once while offline', async () => {
    context.api.onGet('/watches').reply(() => new Promise(() => {}));
    screen.unmount();
    onlineManager.setOnline(false);
    await launchShortcut();
    expect(await screen.findByTestId('watch-summary')).toHaveTextContent(/Bent Creek: prime/);
  });
});
