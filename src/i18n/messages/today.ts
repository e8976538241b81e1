// The text of the Today tab.
import { defineMessages } from '../defineMessages';
import { english, spanish } from '../format';

export const today = defineMessages(
  {
    headlineBefore: 'You have ',
    headlineAfter: '\nto study today.',
    doneHeadline: 'All done for now.',
    nextDueBefore: 'Next card: ',
    nothingScheduled: 'No cards are scheduled. Start another deck or raise the daily limit.',
    noDecksTitle: 'No decks yet',
    noDecksMessage: 'Add a deck from the Library or paste a list',
    browseDecks: 'Browse decks',
    startReview: 'Start review',
    counts: (dueCount: number, newCount: number) =>
      `${english.formatNumber(dueCount)} due · ${english.formatNumber(newCount)} new`,
    reviewBatch: (count: number) => `Review just the ${count} most urgent`,
    forecast: 'Due in the next 7 days',
    startedDecks: 'Your decks',
    deckOrderHint: 'New cards come from the top deck first. Open another to study it now.',
    recentReadings: 'Recent readings',
    firstReading: 'Read your first text',
    firstReadingHint: 'Paste any Chinese and tap its words.',
  },
  {
    headlineBefore: 'Tienes ',
    headlineAfter: '\npara estudiar hoy.',
    doneHeadline: 'Todo listo por ahora.',
    nextDueBefore: 'Próxima tarjeta: ',
    nothingScheduled: 'No hay tarjetas programadas. Empieza otro mazo o sube el límite diario.',
    noDecksTitle: 'Aún no hay mazos',
    noDecksMessage: 'Añade un mazo de la Biblioteca o pega una lista',
    browseDecks: 'Ver los mazos',
    startReview: 'Empezar el repaso',
    counts: (dueCount, newCount) =>
      `${spanish.formatCount(dueCount, 'pendiente', 'pendientes')} · ${spanish.formatCount(newCount, 'nueva', 'nuevas')}`,
    reviewBatch: count => `Repasar solo las ${count} más urgentes`,
    forecast: 'Repasos de los próximos 7 días',
    startedDecks: 'Tus mazos',
    deckOrderHint:
      'Las tarjetas nuevas salen primero del mazo de arriba. Abre otro para estudiarlo ya.',
    recentReadings: 'Lecturas recientes',
    firstReading: 'Lee tu primer texto',
    firstReadingHint: 'Pega un texto en chino y toca sus palabras.',
  },
);
