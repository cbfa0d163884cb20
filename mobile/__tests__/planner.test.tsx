import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NetworkDetail } from '../src/components/detail/NetworkDetail';
import { updatePlannerSelection, usePlannerStore } from '../src/stores/plannerStore';
import { buildEntitlement } from './support/accountApi';
import { buildLocalTime, buildNetwork, buildNetworkSummary } from './support/builders';
import { setWindowSize, TABLET_SIZE } from './support/device';
import { createTestContext, pressControl, renderApp } from './support/renderApp';

const BEST_WINDOW = { startTime: buildLocalTime(2), endTime: buildLocalTime(5), verdict: 'PRIME' };
const PLAN = {
  date: '2027-01-07',
  networks: [
    { ...buildNetworkSummary(), dayVerdict: 'PRIME', bestWindow: BEST_WINDOW },
    { ...buildNetworkSummary({ id: 'kolo', name: 'Kolo' }), dayVerdict: 'SOFT', bestWindow: null },
  ],
};

let context;

async function openPlanner() {
  await renderApp(context);
  await userEvent.press(await screen.findByText('Planner'));
}

function waitForPlannerRequest(expectedParams) {
  return waitFor(() => {
    const request = context.api.history.get.findLast(({ url }) => url === '/planner');
    expect(request.params).toMatchObject(expectedParams);
  });
}

function carryTime(carriedTime) {
  updatePlannerSelection({ carriedTime, carriedNetwork: buildNetwork({ lat: 36, lon: -81 }) });
}

beforeEach(() => {
  usePlannerStore.setState(usePlannerStore.getInitialState());
  context = createTestContext();
  context.account.entitlement = buildEntitlement(30);
  context.api.onGet('/planner').reply(200, PLAN);
});

test('the tab opens the Paywall on the free tier', async () => {
  context.account.entitlement = null;
  await openPlanner();
  expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
});

test('lists the ranked networks with their best windows', async () => {
  await openPlanner();
  const [firstRow, secondRow] = await screen.findAllByTestId(/^planned-/);
  expect(firstRow).toHaveTextContent(/Bent Creek.*PRIME.*Best 2 PM to 5 PM/);
  expect(secondRow).toHaveTextContent(/Kolo.*SOFT.*No good window/);
});

test('a network opens at the start of its best window', async () => {
  await openPlanner();
  await userEvent.press(await screen.findByTestId('planned-bent-creek'));
  expect(screen.UNSAFE_getByType(NetworkDetail).props.time).toBe(BEST_WINDOW.startTime);
});

test('a carried time sets the date, and its network sets the center', async () => {
  carryTime('2027-01-09T10:00:00-05:00');
  await openPlanner();
  await waitForPlannerRequest({ date: '2027-01-09', lat: 36, lon: -81 });
});

test('says that a carried time was clamped', async () => {
  carryTime('2027-01-15T10:00:00-05:00');
  await openPlanner();
  expect(await screen.findByText(/The planner covers 5 days/)).toBeOnTheScreen();
});

test('"Use my area" centers on the device and keeps the date', async () => {
  carryTime('2027-01-09T10:00:00-05:00');
  await openPlanner();
  await pressControl('Use my area');
  await waitForPlannerRequest({ date: '2027-01-09', ...context.services.location.position });
});

test('the radius picker changes the request', async () => {
  await openPlanner();
  fireEvent(await screen.findByLabelText('Radius'), 'valueChange', '10', 0);
  await waitForPlannerRequest({ radius: 16.09344 });
});

test('prompts for a location when there is no center', async () => {
  context.services.location.position = 'denied';
  await openPlanner();
  expect(await screen.findByText('Where do you want to ride?')).toBeOnTheScreen();
});

test('offers a retry after a failure', async () => {
  context.api.onGet('/planner').reply(503);
  await openPlanner();
  await screen.findByText('Couldn’t rank the networks');
  context.api.onGet('/planner').reply(200, PLAN);
  await pressControl('Retry');
  expect(await screen.findByTestId('planned-kolo')).toBeOnTheScreen();
});

test('keeps its list when the window widens to two columns', async () => {
  await openPlanner();
  await act(async () => setWindowSize(TABLET_SIZE));
  expect(await screen.findAllByTestId(/^planned-/)).toHaveLength(2);
});
