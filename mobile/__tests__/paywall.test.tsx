import { screen } from '@testing-library/react-native';
import { unavailableBillingService } from '../src/services/billing/unavailableBillingService';
import { buildEntitlement, PRODUCTS } from './support/accountApi';
import { advanceTime, openNetwork, pressControl, renderApp } from './support/renderApp';
import { createFreeContext, getLastBody, KOLO_WATCH, returnToForeground } from './support/watches';

let context;

beforeEach(() => {
  context = createFreeContext();
  context.account.watches = [KOLO_WATCH];
});

async function openPaywall() {
  await renderApp(context);
  await openNetwork();
  await pressControl('Watch');
}

async function pressOnPaywall(name) {
  await openPaywall();
  await pressControl(name);
  await advanceTime(0);
}

test('compares the tiers', async () => {
  await openPaywall();
  expect(await screen.findByLabelText('Forecast. Free: 3 days. Pro: 10 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ride Planner. Free: No. Pro: Yes')).toBeOnTheScreen();
});

test('purchases the selected product', async () => {
  await openPaywall();
  await pressControl(/Monthly/, 'radio');
  await pressControl('Subscribe');
  expect(getLastBody(context.api, 'post', '/dev/store/purchase').productId).toBe('pro-monthly');
});

test.each(['Subscribe', 'Restore purchases'])('"%s" completes the blocked watch', async name => {
  await pressOnPaywall(name);
  expect(screen.getByTestId('toast')).toHaveTextContent('Treadcast Pro is active.');
  expect(screen.getByTestId('watch-button')).toHaveAccessibleName('Watching');
});

test('a cancelled purchase stays on the Paywall without a message', async () => {
  context.api.onPost('/dev/store/purchase').reply(200, { outcome: 'cancel', proof: null });
  await pressOnPaywall('Subscribe');
  expect(screen.getByTestId('paywall-screen')).toBeOnTheScreen();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([
  ['fails', '/dev/store/purchase', 200, { outcome: 'failure', proof: null }, /couldn’t complete/],
  ['throws', '/dev/store/purchase', 500, {}, /couldn’t complete/],
  [
    'is rejected',
    '/entitlement',
    422,
    { error: { code: 'PURCHASE_INVALID', message: '' } },
    /couldn’t be verified/,
  ],
  ['is not confirmed', '/entitlement', 503, {}, /Your purchase is safe/],
])(
  'a purchase that %s returns with a message and no watch',
  async (_description, url, status, body, expectedMessage) => {
    context.api.onPost(url).reply(status, body);
    await pressOnPaywall('Subscribe');
    expect(screen.getByTestId('toast')).toHaveTextContent(expectedMessage);
    expect(screen.getByTestId('watch-button')).toHaveAccessibleName('Watch');
  },
);

test('a restore without a subscription says so', async () => {
  context.api.onPost('/dev/store/restore').reply(200, { outcome: 'success', proof: null });
  await pressOnPaywall('Restore purchases');
  expect(screen.getByTestId('toast')).toHaveTextContent(/no active subscription/);
});

test('a check that started before a purchase does not revoke it', async () => {
  await openPaywall();
  context.api.onGet('/entitlement').reply(() => {
    const entitlement = context.account.entitlement ?? buildEntitlement(-1);
    const delayMs = entitlement.pro ? 9000 : 3000;
    return new Promise(resolve => setTimeout(resolve, delayMs, [200, entitlement]));
  });
  await returnToForeground();
  await pressControl('Subscribe');
  await advanceTime(3000);
  expect(screen.getByTestId('watch-button')).toHaveAccessibleName('Watching');
});

test('prices can be loaded again after a failure', async () => {
  context.api.onGet('/dev/store/products').networkError();
  await openPaywall();
  await screen.findByText('Can’t reach the store.');
  context.api.onGet('/dev/store/products').reply(200, { products: PRODUCTS });
  await pressControl('Try again');
  expect(await screen.findByText('$3.99 a month')).toBeOnTheScreen();
});

describe('with the production billing service', () => {
  beforeEach(() => {
    context.services.billing = unavailableBillingService;
  });

  test('the Paywall says that purchases are unavailable', async () => {
    await openPaywall();
    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).toBeNull();
  });

  test('a restore grants nothing', async () => {
    await renderApp(context);
    await pressControl('Settings');
    await pressControl('Restore purchases');
    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('You’re on the free plan.')).toBeOnTheScreen();
  });
});
