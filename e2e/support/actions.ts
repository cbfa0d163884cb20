import { expect } from '@playwright/test';

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Opens the Nearby row at `rowIndex`, and returns its network's id and name. */
export async function openNearbyNetwork(page, rowIndex) {
  const row = page
    .getByTestId('nearby-screen')
    .getByTestId(/^network-/)
    .nth(rowIndex);
  const id = (await row.getAttribute('data-testid')).replace('network-', '');
  const [name] = (await row.innerText()).split('\n');
  await row.tap();
  return { id, name };
}

/** Watches the Nearby row at `rowIndex`, waits for the server, and returns to the list. */
export async function watchNearbyNetwork(page, rowIndex) {
  const network = await openNearbyNetwork(page, rowIndex);
  await pressButton(page, 'Watch');
  await expect(page.getByTestId('watch-button')).toHaveAccessibleName('Watching');
  await pressButton(page, 'Back');
  return network;
}

export async function listStoredWatchIds(server) {
  const { rows } = await server.dependencies.pool.query(
    'SELECT network_id FROM watches ORDER BY created_at',
  );
  return rows.map(row => row.network_id);
}
