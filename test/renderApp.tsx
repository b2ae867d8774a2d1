import { render, screen, userEvent } from '@testing-library/react-native';

import { stubClaims } from './builders/claim';
import { createFakeServices } from './fakes/services';
import { App } from '../src/app/App';
import type { ClaimDetail } from '../src/shared/api';
import { splitAddress } from '../src/shared/format';

/** Renders the whole app. Passing the returned services again simulates a restart. */
export async function renderApp(services = createFakeServices()) {
  await render(<App services={services} />);
  return services;
}

export async function renderSignedOutApp() {
  const services = createFakeServices();
  await services.keychain.clearSession();
  return renderApp(services);
}

/** Renders the app, then navigates from the list to one of the claim's tabs. */
export async function renderClaimTab(
  claim: ClaimDetail,
  tabLabel: string,
  services = createFakeServices(),
) {
  stubClaims([claim]);
  await renderApp(services);
  await userEvent.press(await screen.findByText(splitAddress(claim.address).street));
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${tabLabel}`) }));
  return services;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the text of the field with this label. */
export async function typeInto(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
