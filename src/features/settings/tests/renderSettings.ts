import { screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '../../../../test/fakes/services';
import { renderApp } from '../../../../test/renderApp';

export async function renderSettings(initialServices?: FakeServices) {
  const services = await renderApp(initialServices);
  await userEvent.press(await screen.findByLabelText('Settings'));
  return services;
}
