import { screen, userEvent } from '@testing-library/react-native';
import { buildNetworkSummary } from './support/builders';
import { createTestContext, pressControl, renderApp } from './support/renderApp';

const PHILS_WORLD = buildNetworkSummary({
  id: 'phils-world',
  name: "Phil's World",
  distanceKm: null,
});

async function renderSearch(searchText, networks) {
  const context = createTestContext();
  context.api.onGet('/networks/search').reply(200, { networks, isOutsideRadius: false });
  await renderApp(context);
  await userEvent.type(await screen.findByLabelText('Search by name or town'), searchText);
  return context;
}

test('results replace the nearby list', async () => {
  await renderSearch('phils', [PHILS_WORLD]);
  expect(await screen.findByText("Phil's World")).toBeOnTheScreen();
  expect(screen.queryByText('Bent Creek')).toBeNull();
});

test('typing sends one request, with the trimmed text', async () => {
  const { api } = await renderSearch(' phils world ', [PHILS_WORLD]);
  await screen.findByText("Phil's World");
  const requests = api.history.get.filter(request => request.url === '/networks/search');
  expect(requests.map(request => request.params)).toEqual([{ q: 'phils world' }]);
});

test('says so when nothing matches', async () => {
  await renderSearch('zzz', []);
  expect(await screen.findByText('No networks found.')).toBeOnTheScreen();
});

test('clearing the field restores the nearby list', async () => {
  await renderSearch('phils', [PHILS_WORLD]);
  await screen.findByText("Phil's World");
  await pressControl('Clear search');
  expect(await screen.findByText('Bent Creek')).toBeOnTheScreen();
});
