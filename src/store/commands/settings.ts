// Commands that change the settings and complete the first launch.
import { getLevelDeckId, HSK_LEVELS, type HskLevel, type Language } from '../../lib/content';
import { InputError } from '../../lib/inputError';
import type { Settings } from '../../lib/records';
import type { Command } from '../store';
import { createKnownChanges } from './cards';
import { commitChanges } from './storage';

export function updateSettings(fields: Partial<Settings>): Command {
  return (dispatch, getState) => {
    const settings = { ...getState().userData.settings, ...fields };
    if (!settings.showEn && !settings.showEs) throw new InputError({ code: 'lastGlossLanguage' });
    dispatch(commitChanges({ settings }));
  };
}

export interface OnboardingChoices {
  uiLang: Language;
  glosses: Language | 'both';
  level: HskLevel | undefined;
  marksLowerLevelsKnown: boolean;
}

export function completeOnboarding({
  uiLang,
  glosses,
  level,
  marksLowerLevelsKnown,
}: OnboardingChoices): Command {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const { settings, studyState, device } = state.userData;
    const knownLevels =
      level && marksLowerLevelsKnown ? HSK_LEVELS.slice(0, HSK_LEVELS.indexOf(level)) : [];
    const knownWordIds = knownLevels.flatMap(knownLevel =>
      state.content.catalog.getDeckWordIds(getLevelDeckId(knownLevel)),
    );
    const startedDeckIds = new Set([
      ...studyState.startedDeckIds,
      ...(level ? [getLevelDeckId(level)] : []),
    ]);
    dispatch(
      commitChanges({
        put: { cards: createKnownChanges(state, knownWordIds, true, clock.getTime()) },
        settings: { ...settings, uiLang, showEn: glosses !== 'es', showEs: glosses !== 'en' },
        studyState: { ...studyState, startedDeckIds: [...startedDeckIds] },
        device: { ...device, isOnboarded: true },
      }),
    );
  };
}
