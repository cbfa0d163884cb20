import { ALL_ALERTS, buildSettings } from './requestBodies.ts';

const AREA = { lat: 35.4321, lon: -82.6789, radius: 25 };
const WATCH_PARAMS = { networkId: 'bent-creek' };
const RANGE = { from: '2027-01-07T00:00:00Z', to: '2027-01-08T00:00:00Z' };

/** A well-formed request for each route, with every optional field. */
export const VALID_REQUESTS = [
  { route: 'GET /health' },
  { route: 'GET /networks', query: AREA },
  { route: 'GET /networks/search', query: { q: 'asheville' } },
  { route: 'GET /networks/:id/reading', params: { id: 'bent-creek' }, query: RANGE },
  { route: 'GET /watches' },
  { route: 'GET /watches/summary' },
  { route: 'PUT /watches/:networkId', params: WATCH_PARAMS, body: { ...ALL_ALERTS, muted: false } },
  { route: 'DELETE /watches/:networkId', params: WATCH_PARAMS },
  { route: 'PUT /installation', body: buildSettings({ roundupArea: AREA }) },
  { route: 'GET /entitlement' },
  { route: 'POST /entitlement', body: { proof: 'purchase-proof' } },
  { route: 'GET /planner', query: { ...AREA, date: '2027-01-09' } },
  { route: 'GET /roundup' },
  { route: 'GET /notifications', query: { after: 0 } },
];

/** An array in `query` is sent as a repeated parameter. */
export function sendRequest(client, { route, params, query = {}, headers = {}, body }) {
  const [method, template] = route.split(' ');
  const path = template.replace(/:(\w+)/, (_match, name) => encodeURIComponent(params[name]));
  const queryEntries = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map(value => [name, value]),
  );
  return client[method.toLowerCase()](`${path}?${new URLSearchParams(queryEntries)}`)
    .type('json')
    .set(headers)
    .send(typeof body === 'string' ? body : JSON.stringify(body));
}
