// The display name of a deck.
import type { Messages } from '../../i18n/messages';
import type { Deck } from '../../store/selectors/decks';

export function getDeckName(deck: Deck, messages: Messages): string {
  return deck.kind === 'builtin' ? messages.localize(deck.name, deck.nameEs) : deck.name;
}
