// The text of export, import and reset.
import { defineMessages } from '../defineMessages';

export const backup = defineMessages(
  {
    group: 'Your data',
    noCloudNotice:
      'Your data is only on this phone. It is left out of the system’s cloud backup, so export a copy now and then.',
    export: 'Export',
    neverExported: 'Never exported',
    lastExport: (date: string) => `Last export: ${date}`,
    exporting: 'Preparing the backup…',
    exportFailed: 'The backup could not be exported. Check that the phone has free space.',
    import: 'Import backup',
    checking: 'Checking the file…',
    importing: 'Importing…',
    refusedTitle: 'Nothing was imported',
    exportedOn: (date: string) => `This backup was made on ${date}.`,
    inBackup: 'Backup',
    onPhone: 'This phone',
    counts: {
      cards: 'Cards',
      logs: 'Reviews',
      decks: 'Own decks',
      userWords: 'Own words',
      readings: 'Texts',
    },
    modeHint:
      'Merge keeps the newest of both. Replace keeps only the backup. You can undo either in Settings.',
    merge: 'Merge',
    replace: 'Replace',
    restore: 'Restore',
    imported: 'Backup imported.',
    undoImport: 'Undo last import',
    undoTitle: 'Undo the last import?',
    undoMessage:
      'Your data goes back to how it was just before the import. Anything you have done since then is lost.',
    undone: 'Import undone.',
    reset: 'Reset all data',
    resetMessage:
      'This erases your cards, reviews, decks, texts and settings from this phone. It cannot be undone.',
    resetWord: 'RESET',
    resetPrompt: (resetWord: string) => `Type ${resetWord} to confirm`,
    resetConfirm: 'Erase everything',
    resetFailed: 'Not everything could be erased. Try again.',
  },
  {
    group: 'Tus datos',
    noCloudNotice:
      'Tus datos están solo en este teléfono. No se incluyen en la copia en la nube del sistema, así que exporta una copia de vez en cuando.',
    export: 'Exportar',
    neverExported: 'Nunca exportados',
    lastExport: date => `Última exportación: ${date}`,
    exporting: 'Preparando la copia…',
    exportFailed: 'No se pudo exportar la copia. Comprueba que el teléfono tenga espacio libre.',
    import: 'Importar una copia',
    checking: 'Comprobando el archivo…',
    importing: 'Importando…',
    refusedTitle: 'No se importó nada',
    exportedOn: date => `Esta copia es del ${date}.`,
    inBackup: 'Copia',
    onPhone: 'Teléfono',
    counts: {
      cards: 'Tarjetas',
      logs: 'Repasos',
      decks: 'Mazos propios',
      userWords: 'Palabras propias',
      readings: 'Textos',
    },
    modeHint:
      'Combinar conserva lo más reciente de ambos. Reemplazar deja solo la copia. Puedes deshacerlo en Ajustes.',
    merge: 'Combinar',
    replace: 'Reemplazar',
    restore: 'Restaurar',
    imported: 'Copia importada.',
    undoImport: 'Deshacer la última importación',
    undoTitle: '¿Deshacer la última importación?',
    undoMessage:
      'Tus datos volverán a como estaban justo antes de importar. Se perderá lo que hayas hecho desde entonces.',
    undone: 'Importación deshecha.',
    reset: 'Borrar todos los datos',
    resetMessage:
      'Se borrarán de este teléfono tus tarjetas, repasos, mazos, textos y ajustes. No se puede deshacer.',
    resetWord: 'BORRAR',
    resetPrompt: resetWord => `Escribe ${resetWord} para confirmar`,
    resetConfirm: 'Borrar todo',
    resetFailed: 'No se pudo borrar todo. Inténtalo de nuevo.',
  },
);
