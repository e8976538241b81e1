// Says that a deck has too few words for a mode, and suggests another deck.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useMessages } from '../../../i18n/useMessages';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppStore } from '../../../store/hooks';
import { getDeckName } from '../../shared/deckName';
import { findAlternativeDeck, type RoundOptions } from '../buildRound';

export function TooFewWords({ options }: { options: RoundOptions }): ReactElement {
  const messages = useMessages();
  const { practice } = messages;
  const navigation = useNavigation<ScreenProps<'PracticeRound'>['navigation']>();
  const store = useAppStore();
  const [alternativeDeck] = useState(() =>
    findAlternativeDeck(store.getState(), options, Math.random),
  );
  const { title, requirement } = practice.modes[options.mode];
  return (
    <ScreenLayout title={title} backIcon="close" onBack={navigation.goBack}>
      <EmptyState icon="cards" title={practice.tooFewWords} message={requirement}>
        <DoubleTapGuard className="gap-2">
          {alternativeDeck && (
            <ActionButton
              label={practice.practiceWith(getDeckName(alternativeDeck, messages))}
              onPress={() => navigation.setParams({ deckId: alternativeDeck.id })}
            />
          )}
          <ActionButton
            label={practice.chooseAnother}
            appearance="neutral"
            onPress={navigation.goBack}
          />
        </DoubleTapGuard>
      </EmptyState>
    </ScreenLayout>
  );
}
