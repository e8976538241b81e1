// The text shown after damaged data or a crash.
import { defineMessages } from '../defineMessages';

export const recovery = defineMessages(
  {
    repairedTitle: 'Your data was repaired',
    repairedMessage:
      'A saved record was damaged or incomplete, and Zilu restored it from its second copy. Nothing was lost.',
    lostTitle: 'Some data could not be restored',
    lostMessage:
      'Saved data on this phone was damaged. If you have a backup, import it to bring these back:',
    losses: {
      cards:
        'The stars, known marks and notes of some cards. Their schedules were rebuilt from your reviews.',
      decks: 'Some of your own decks.',
      deckCards: 'Some words of your own decks.',
      userWords: 'Some words that you defined.',
      readings: 'Some saved texts.',
      settings: 'Your settings and the list of started decks.',
      recentChanges: 'Some of your most recent changes.',
      logs: 'Part of your review history.',
      textBody: 'The contents of a saved text.',
      importOrder:
        'The record of your last import. If this is the wrong data, use Undo last import in Settings.',
      everything:
        'Your decks, texts, stars and settings. Schedules were rebuilt from any reviews that remained.',
    },
    acknowledge: 'OK',
    crashTitle: 'Something went wrong',
    crashMessage:
      'This screen could not be shown. Your saved data is unchanged, and you can export it now.',
    tryAgain: 'Try again',
    newerFormatTitle: 'Update Zilu',
    newerFormatMessage:
      'The data on this phone was saved by a newer version of Zilu. It has been left untouched.',
    openFailedTitle: 'Zilu could not open its data',
    openFailedMessage: 'Check that the phone has free space, then try again.',
  },
  {
    repairedTitle: 'Tus datos se han reparado',
    repairedMessage:
      'Un registro estaba dañado o incompleto y Zilu lo restauró con su segunda copia. No se perdió nada.',
    lostTitle: 'No se pudieron recuperar algunos datos',
    lostMessage:
      'Se dañaron datos guardados en este teléfono. Si tienes una copia, impórtala para recuperar esto:',
    losses: {
      cards:
        'Las estrellas, marcas de sabida y notas de algunas tarjetas. Sus fechas se reconstruyeron con tus repasos.',
      decks: 'Algunos de tus mazos.',
      deckCards: 'Algunas palabras de tus mazos.',
      userWords: 'Algunas palabras que definiste.',
      readings: 'Algunos textos guardados.',
      settings: 'Tus ajustes y la lista de mazos empezados.',
      recentChanges: 'Algunos de tus cambios más recientes.',
      logs: 'Parte de tu historial de repasos.',
      textBody: 'El contenido de un texto guardado.',
      importOrder:
        'El registro de tu última importación. Si estos no son los datos correctos, usa Deshacer la última importación en Ajustes.',
      everything:
        'Tus mazos, textos, estrellas y ajustes. Las fechas se reconstruyeron con los repasos que quedaban.',
    },
    acknowledge: 'Entendido',
    crashTitle: 'Algo salió mal',
    crashMessage:
      'No se pudo mostrar esta pantalla. Tus datos guardados siguen intactos y puedes exportarlos ahora.',
    tryAgain: 'Reintentar',
    newerFormatTitle: 'Actualiza Zilu',
    newerFormatMessage:
      'Los datos de este teléfono se guardaron con una versión más reciente de Zilu. Siguen intactos.',
    openFailedTitle: 'Zilu no pudo abrir sus datos',
    openFailedMessage: 'Comprueba que el teléfono tenga espacio libre y vuelve a intentarlo.',
  },
);
