import { DAY_MS } from '@treadcast/common';
import { useEntitlementStore } from '../../src/stores/entitlementStore';
import { DEFAULT_ALERT_FLAGS } from '../../src/utils/watchEdits';
import { buildNetworkSummary, NOW_MS } from './builders';

export const PRODUCTS = [
  { id: 'pro-yearly', title: 'Yearly', price: '$24.99', period: 'year' },
  { id: 'pro-monthly', title: 'Monthly', price: '$3.99', period: 'month' },
];

/** Pro for `dayCount` more days. It has lapsed if `dayCount` is negative. */
export function buildEntitlement(dayCount) {
  return {
    pro: dayCount > 0,
    expiresAt: new Date(NOW_MS + dayCount * DAY_MS).toISOString(),
    lastCheckedAt: new Date(NOW_MS).toISOString(),
  };
}

export function buildWatch(networkFields = {}) {
  const { conditions, ...network } = buildNetworkSummary(networkFields);
  return {
    ...DEFAULT_ALERT_FLAGS,
    networkId: network.id,
    createdAt: new Date(NOW_MS - DAY_MS).toISOString(),
    lastNotifiedVerdict: null,
    muted: false,
    network,
    conditions,
  };
}

/**
 * Mocks the routes that hold an installation's state, and returns that state for a test to change.
 * While its `entitlement` is null, the API confirms whichever one the app has cached.
 */
export function mockAccountApi(api) {
  const account = {
    watches: [],
    selectedNetworkId: null,
    entitlement: null,
    messages: [],
    /** If set, the `[status, body]` reply to every watch edit. */
    editReply: null,
  };

  function saveWatch({ url, data }) {
    const networkId = url.split('/').at(-1);
    const { muted, ...flags } = JSON.parse(data);
    if (!account.watches.some(watch => watch.networkId === networkId)) {
      account.watches = [...account.watches, buildWatch({ id: networkId })];
    }
    if (muted === false) {
      account.selectedNetworkId = networkId;
    }
    account.watches = account.watches.map(watch =>
      watch.networkId === networkId ? { ...watch, ...flags } : watch,
    );
    return [200, account.watches.find(watch => watch.networkId === networkId)];
  }

  function deleteWatch({ url }) {
    account.watches = account.watches.filter(watch => url !== `/watches/${watch.networkId}`);
    return [204];
  }

  function getEntitlement() {
    const freeEntitlement = { ...buildEntitlement(0), expiresAt: null };
    return account.entitlement ?? useEntitlementStore.getState().entitlement ?? freeEntitlement;
  }

  api.onGet('/watches').reply(() => [200, account]);
  api.onPut(/^\/watches\//).reply(request => account.editReply ?? saveWatch(request));
  api.onDelete(/^\/watches\//).reply(request => account.editReply ?? deleteWatch(request));
  api.onPut('/installation').reply(204);
  api.onGet('/notifications').reply(({ params }) => {
    return [200, { notifications: account.messages.filter(({ id }) => id > params.after) }];
  });
  api.onGet('/entitlement').reply(() => [200, getEntitlement()]);
  api.onPost('/entitlement').reply(() => {
    account.entitlement = buildEntitlement(30);
    return [200, account.entitlement];
  });
  api.onGet('/dev/store/products').reply(200, { products: PRODUCTS });
  api.onGet('/dev/store/proof').reply(200, { proof: null });
  api.onPost('/dev/store/purchase').reply(200, { outcome: 'success', proof: 'proof' });
  api.onPost('/dev/store/restore').reply(200, { outcome: 'success', proof: 'proof' });
  return account;
}
