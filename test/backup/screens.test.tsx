// What the learner sees of a failed write, damage, a crash, an import and a reset.
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { ToastHost } from '../../src/components/ToastHost';
import { MESSAGES } from '../../src/i18n/messages';
import { LanguageContext } from '../../src/i18n/useMessages';
import type { Language } from '../../src/lib/content';
import { CrashBoundary } from '../../src/screens/recovery/CrashBoundary';
import { DamageNotice } from '../../src/screens/recovery/DamageNotice';
import { DataGroup } from '../../src/screens/settings/components/DataGroup';
import { DailyLimitRow } from '../../src/screens/shared/components/DailyLimitRow';
import { ServicesContext } from '../../src/screens/shared/hooks/useServices';
import { WelcomeScreen } from '../../src/screens/welcome/WelcomeScreen';
import { createAppStore } from '../../src/store/store';
import { corruptRecord, failWrites, findRecord } from '../storage/databases';
import {
  createSnapshot,
  importSnapshot,
  openPopulatedStore,
  silenceWarnings,
} from '../storage/scenario';
import { loadFixtureAsset } from '../support/fixtureContent';
import { flushEffects } from '../support/flushEffects';
import { MemoryDatabase } from '../support/memoryDatabase';
import { openStore } from '../support/openStore';
import { createTestServices } from '../support/services';
import { createCard, createDocument } from './records';

const { backup, common, recovery, settings, welcome } = MESSAGES.en;

silenceWarnings();
afterEach(() => jest.useRealTimers());

function renderScreen(
  element: ReactElement,
  { database = openPopulatedStore().database, language = 'en' as Language } = {},
) {
  jest.useFakeTimers();
  const services = createTestServices(loadFixtureAsset, database);
  render(
    <ServicesContext value={services}>
      <Provider store={createAppStore(services)}>
        <LanguageContext value={language}>
          {element}
          <ToastHost />
        </LanguageContext>
      </Provider>
    </ServicesContext>,
  );
  return services;
}

function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  return flushEffects();
}

function createCards(count: number) {
  return Array.from({ length: count }, (_, index) => createCard({ wordId: `word-${index}` }));
}

function encodeDocument(fields: object = {}) {
  return Buffer.from(JSON.stringify(createDocument(fields)));
}

test('a failed write shows a toast and keeps the previous value', async () => {
  failWrites(renderScreen(<DailyLimitRow />).database);
  fireEvent.press(screen.getByLabelText(common.increase(settings.dailyNew)));
  await flushEffects();
  expect(screen.getByText(common.saveFailed)).toBeOnTheScreen();
  expect(screen.getByText('30')).toBeOnTheScreen();
});

test('the notice of damage names what was lost', async () => {
  const { database } = openPopulatedStore();
  corruptRecord(database, findRecord(database, 'a-journal', '"decks":'));
  renderScreen(<DamageNotice />, { database });
  await flushEffects();
  expect(screen.getByText(recovery.losses.decks)).toBeOnTheScreen();
});

test('a crashed screen can still export', async () => {
  function CrashingScreen(): ReactElement {
    throw new Error('Render failed');
  }
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { files } = renderScreen(
    <CrashBoundary>
      <CrashingScreen />
    </CrashBoundary>,
  );
  errorSpy.mockRestore();
  await pressText(backup.export);
  expect(JSON.parse(files.sharedTexts[0]).userDecks).toMatchObject([{ name: 'Drinks' }]);
});

test('an import shows the counts of the backup beside those of the phone', async () => {
  const store = openStore();
  await importSnapshot(store, createSnapshot({ cardStates: createCards(500) }));
  const { files } = renderScreen(<DataGroup />, { database: store.database });
  files.fileToPick = encodeDocument({ cardStates: createCards(3) });
  await pressText(backup.import);
  expect(screen.getAllByRole('row')[1]).toHaveTextContent([backup.counts.cards, 3, 500].join(''));
});

test.each([
  [backup.replace, ['Bebidas']],
  [backup.merge, ['Drinks', 'Bebidas']],
])('%s leaves the decks %j', async (buttonLabel, expectedNames) => {
  const { files, repository } = renderScreen(<DataGroup />);
  files.fileToPick = encodeDocument();
  await pressText(backup.import);
  await pressText(buttonLabel);
  const decks = [...repository.getUserData().decks.values()];
  expect(decks.map(deck => deck.name)).toEqual(expectedNames);
});

test('an undo is offered after an import', async () => {
  renderScreen(<DataGroup />).files.fileToPick = encodeDocument();
  await pressText(backup.import);
  await pressText(backup.replace);
  expect(screen.getByText(backup.undoImport)).toBeOnTheScreen();
});

test('a refusal is shown in the interface language', async () => {
  const { files } = renderScreen(<DataGroup />, { language: 'es' });
  files.fileToPick = encodeDocument({ version: 2 });
  await pressText(MESSAGES.es.backup.import);
  expect(screen.getByText(/versión de formato 2/)).toBeOnTheScreen();
});

test('the first launch offers an import', async () => {
  const { files, repository } = renderScreen(<WelcomeScreen />, { database: new MemoryDatabase() });
  files.fileToPick = encodeDocument();
  await pressText(welcome.restoreBackup);
  await pressText(backup.restore);
  expect(repository.getUserData().decks.get('deck-1')?.name).toBe('Bebidas');
});

test.each([
  ['', 1],
  ['RESE', 1],
  ['RESET', 0],
])('a reset confirmed with "%s" leaves %i decks', async (confirmation, expectedCount) => {
  const { repository } = renderScreen(<DataGroup />);
  await pressText(backup.reset);
  fireEvent.changeText(screen.getByLabelText(backup.resetPrompt(backup.resetWord)), confirmation);
  await pressText(backup.resetConfirm);
  expect(repository.getUserData().decks.size).toBe(expectedCount);
});
