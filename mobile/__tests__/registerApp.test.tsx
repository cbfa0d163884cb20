import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { registerApp } from '../src/registerApp';
import { advanceTime, createTestContext } from './support/renderApp';

async function renderRegisteredRoot(services, rootProps = {}) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  registerApp(services);
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root {...rootProps} />);
  await advanceTime(0);
}

test('the root component opens the link in its props', async () => {
  await renderRegisteredRoot(createTestContext().services, { initialUrl: 'treadcast://watched' });
  expect(await screen.findByTestId('watched-screen')).toBeOnTheScreen();
});

test('a build without an API address names the setting and sends nothing', async () => {
  const { services, api } = createTestContext();
  await renderRegisteredRoot({ ...services, apiUrl: null });
  expect(await screen.findByText(/Set API_URL in mobile\/\.env/)).toBeOnTheScreen();
  expect(api.history).toHaveLength(0);
});
