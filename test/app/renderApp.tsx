// Renders the whole app with React Native's components, on the stand-ins and the fixture content.
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { loadFixtureAsset } from '../support/fixtureContent';
import { flushEffects } from '../support/flushEffects';
import { createTestServices } from '../support/services';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushEffects();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}, tab`)));
  await flushEffects();
}

export function createServices(database = undefined) {
  return createTestServices(loadFixtureAsset, database);
}

export async function renderApp(services = createServices()) {
  render(<App services={services} />);
  await flushEffects();
  return services;
}

export async function renderOnboardedApp(services = createServices()) {
  await renderApp(services);
  await pressControl('Continue in English');
  await pressControl('Continue with English');
  await pressControl('Start with HSK 1');
  return services;
}

export async function openText(body: string) {
  await openTab('Reader');
  await pressControl('New text');
  fireEvent.changeText(screen.getByLabelText('Text'), body);
  await pressControl('Save');
}
