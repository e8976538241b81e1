import { screen } from '@testing-library/react-native';

import { MirroredStore } from '../../src/services/storage/mirroredStore';
import { createServices, openTab, pressControl, renderApp, renderOnboardedApp } from './renderApp';

jest.useFakeTimers();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('still exports after a screen has crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createServices();
  const loadAsset = name => {
    if (name === 'licenses') throw new Error('Asset missing');
    return services.loadAsset(name);
  };
  await renderOnboardedApp({ ...services, loadAsset });
  await openTab('Settings');
  await pressControl('Licenses');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Export');
  expect(JSON.parse(services.files.sharedTexts[0])).toMatchObject({
    version: 1,
    studyState: { startedDeckIds: ['hsk-1'] },
  });
});

it('tells the learner about a repair from the second copy', async () => {
  const { database } = await renderOnboardedApp();
  screen.unmount();
  database.stores.get('a-journal-primary').clear();
  await renderApp(createServices(database));
  expect(screen.getByText('Your data was repaired')).toBeOnTheScreen();
  await pressControl('OK');
  expect(screen.getByText('0 of 8 cards started')).toBeOnTheScreen();
});

it('asks for an update when the data has a newer format', async () => {
  const services = createServices();
  new MirroredStore(services.database, 'root', () => {}).write('root', { formatVersion: 2 });
  await renderApp(services);
  expect(screen.getByText('Update Zilu')).toBeOnTheScreen();
});
