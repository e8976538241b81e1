import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { flushEffects } from '../support/flushEffects';
import {
  createServices,
  openTab,
  openText,
  pressControl,
  renderApp,
  renderOnboardedApp,
} from './renderApp';

jest.useFakeTimers();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

async function revealFirstCard() {
  await pressControl(/Start review/);
  await pressControl('Show answer');
}

describe('review', () => {
  it('shows the gloss and the example only after the reveal', async () => {
    await renderOnboardedApp();
    await pressControl(/Start review/);
    expect(screen.queryByText('I; me')).toBeNull();
    await pressControl('Show answer');
    expect(screen.getByText('I; me')).toBeOnTheScreen();
    expect(screen.getByText('wǒ shì lǎoshī.')).toBeOnTheScreen();
  });

  it('keeps a grade across a relaunch', async () => {
    const { database } = await renderOnboardedApp();
    await revealFirstCard();
    await pressControl(/Easy/);
    screen.unmount();
    await renderApp(createServices(database));
    expect(screen.getByText('1 of 8 cards started')).toBeOnTheScreen();
  });

  it('shows a toast and keeps the card when the write fails', async () => {
    const { database } = await renderOnboardedApp();
    await revealFirstCard();
    database.beforeWrite = () => {
      throw new Error('Disk full');
    };
    await pressControl(/Good/);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByTestId('review-prompt')).toHaveTextContent('我');
    expect(screen.getByText('1 / 8')).toBeOnTheScreen();
  });

  it('shows a sentence on the front of a card that shares its spelling', async () => {
    await renderApp();
    await pressControl('Continue in English');
    await pressControl('Continue with English');
    await pressControl(/HSK 3/, 'radio');
    await pressControl('Start with HSK 3');
    await pressControl(/Start review/);
    expect(screen.getByText('我明天还书。')).toBeOnTheScreen();
  });
});

describe('audio', () => {
  it('is silent on a reveal by default', async () => {
    const { audioPlayer } = await renderOnboardedApp();
    await revealFirstCard();
    expect(audioPlayer.playedKeys).toEqual([]);
  });

  it('plays the word on a reveal when the setting is on', async () => {
    const { audioPlayer } = await renderOnboardedApp();
    await openTab('Settings');
    await pressControl('Play the word on reveal', 'switch');
    await openTab('Today');
    await revealFirstCard();
    expect(audioPlayer.playedKeys).toEqual(['words/w/wo3']);
  });

  it('stops a playing clip when the screen is left', async () => {
    const { audioPlayer } = await renderOnboardedApp();
    jest.spyOn(audioPlayer, 'play').mockReturnValue(new Promise(() => {}));
    const stop = jest.spyOn(audioPlayer, 'stop');
    await revealFirstCard();
    await pressControl('Play example');
    expect(stop).not.toHaveBeenCalled();
    await pressControl('Close');
    expect(stop).toHaveBeenCalled();
  });

  it('has no play button for a dictionary word', async () => {
    await renderOnboardedApp();
    await openText('猫');
    await pressControl('猫');
    expect(screen.getByText('cat')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Play/ })).toBeNull();
  });
});

describe('reader', () => {
  it('labels an English gloss that stands in for a missing Spanish one', async () => {
    await renderOnboardedApp();
    await openTab('Settings');
    await pressControl('Spanish glosses', 'switch');
    await pressControl('English glosses', 'switch');
    await openText('猫');
    await pressControl('猫');
    expect(screen.getByText('English only')).toBeOnTheScreen();
  });

  it('shows a dash for a text without hanzi', async () => {
    await renderOnboardedApp();
    await openText('Hello');
    expect(screen.getByText('–')).toBeOnTheScreen();
  });

  it('closes the word sheet, not the text, on the Back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOnboardedApp();
    await openText('猫');
    await pressControl('猫');
    const [, handleBack] = addListener.mock.calls.at(-1);
    act(() => expect(handleBack()).toBe(true));
    await flushEffects();
    expect(screen.queryByText('cat')).toBeNull();
    expect(screen.getByText('0% known')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('turns the switch off with a toast when scheduling fails', async () => {
    const { reminderScheduler } = await renderOnboardedApp();
    await revealFirstCard();
    await pressControl(/Easy/);
    await pressControl('Close');
    jest.spyOn(reminderScheduler, 'schedule').mockRejectedValue(new Error('No alarm service'));
    await openTab('Settings');
    await pressControl(/Daily reminder/, 'switch');
    expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
    expect(
      screen.getByText('The reminder could not be scheduled, so it is off.'),
    ).toBeOnTheScreen();
  });

  it('reschedules when the app goes to the background during a review', async () => {
    const listeners = new Set<(state: string) => void>();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const { reminderScheduler, clock } = await renderOnboardedApp();
    await openTab('Settings');
    await pressControl(/Daily reminder/, 'switch');
    await openTab('Today');
    await revealFirstCard();
    await pressControl(/Again/);
    act(() => listeners.forEach(listener => listener('background')));
    await flushEffects();
    expect(reminderScheduler.calls.at(-1)).toMatchObject({
      method: 'schedule',
      firstDueTime: clock.time + 60_000,
    });
  });
});
