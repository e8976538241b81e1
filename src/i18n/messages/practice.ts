// The text of the practice modes.
import { LOOK_ALIKE_COUNT_RANGE } from '../../lib/practice/lookAlike';
import { PAIR_COUNT } from '../../lib/practice/pairs';
import { SENTENCE_COUNT_RANGE } from '../../lib/practice/sentence';
import { defineMessages } from '../defineMessages';

export const practice = defineMessages(
  {
    source: 'Words from',
    chooseMode: 'Choose a mode',
    scheduleNote: 'Practice never changes when your cards are due.',
    modes: {
      lookAlike: {
        title: 'Look-alike characters',
        instruction: 'Pick the character that completes the word.',
        requirement: `This mode needs at least ${LOOK_ALIKE_COUNT_RANGE.min} words with a character that is easy to confuse.`,
      },
      buildSentence: {
        title: 'Build the sentence',
        instruction: 'Put the words in order.',
        requirement: `This mode needs at least ${SENTENCE_COUNT_RANGE.min} words with a short example sentence.`,
      },
      matchingPairs: {
        title: 'Matching pairs',
        instruction: 'Pair each word with its meaning.',
        requirement: `This mode needs at least ${PAIR_COUNT} words with different meanings.`,
      },
    },
    blank: 'Missing character',
    options: 'Characters to choose from',
    yourSentence: 'Your sentence',
    availableWords: 'Words to place',
    sentenceHint: 'Tap a word to place it. Tap it again to take it back.',
    takeBack: (text: string) => `Take back ${text}`,
    check: 'Check',
    continue: 'Continue',
    outcomes: {
      correct: 'Correct',
      incorrect: 'Incorrect',
    },
    sentenceOutcomes: {
      correct: 'Correct',
      incorrect: 'The example has a different order',
    },
    correctAnswer: (character: string) => `Incorrect. The answer is ${character}.`,
    score: 'Score',
    scoreCaption: 'correct on the first try',
    playAgain: 'Play again',
    finish: 'Finish',
    tooFewWords: 'Too few suitable words in this deck',
    practiceWith: (deckName: string) => `Practice with “${deckName}”`,
    chooseAnother: 'Choose another deck',
  },
  {
    source: 'Palabras de',
    chooseMode: 'Elige un modo',
    scheduleNote: 'Practicar no cambia las fechas de tus repasos.',
    modes: {
      lookAlike: {
        title: 'Caracteres parecidos',
        instruction: 'Elige el carácter que completa la palabra.',
        requirement: `Este modo necesita al menos ${LOOK_ALIKE_COUNT_RANGE.min} palabras con algún carácter fácil de confundir.`,
      },
      buildSentence: {
        title: 'Construye la frase',
        instruction: 'Pon las palabras en orden.',
        requirement: `Este modo necesita al menos ${SENTENCE_COUNT_RANGE.min} palabras con una frase de ejemplo corta.`,
      },
      matchingPairs: {
        title: 'Une las parejas',
        instruction: 'Une cada palabra con su significado.',
        requirement: `Este modo necesita al menos ${PAIR_COUNT} palabras con significados distintos.`,
      },
    },
    blank: 'Carácter que falta',
    options: 'Caracteres para elegir',
    yourSentence: 'Tu frase',
    availableWords: 'Palabras por colocar',
    sentenceHint: 'Toca una palabra para colocarla. Tócala otra vez para quitarla.',
    takeBack: text => `Quitar ${text}`,
    check: 'Comprobar',
    continue: 'Continuar',
    outcomes: {
      correct: 'Correcto',
      incorrect: 'Incorrecto',
    },
    sentenceOutcomes: {
      correct: 'Correcto',
      incorrect: 'El ejemplo tiene otro orden',
    },
    correctAnswer: character => `Incorrecto. La respuesta es ${character}.`,
    score: 'Puntuación',
    scoreCaption: 'aciertos al primer intento',
    playAgain: 'Jugar otra vez',
    finish: 'Terminar',
    tooFewWords: 'Este mazo tiene pocas palabras adecuadas',
    practiceWith: deckName => `Practicar con «${deckName}»`,
    chooseAnother: 'Elegir otro mazo',
  },
);
