// The text of the first launch.
import { defineMessages } from '../defineMessages';

export const welcome = defineMessages(
  {
    step: (number: number, count: number) => `Step ${number} of ${count}`,
    languageEyebrow: 'Welcome to Zilu',
    languageQuestion: 'Which language should the app use?',
    changeLater: 'You can change this later.',
    continueInLanguage: 'Continue in English',
    restoreBackup: 'Restore from a backup',
    glossEyebrow: 'Glosses',
    glossQuestion: 'In which language do you want meanings?',
    glossChoices: {
      en: 'English',
      es: 'Spanish',
      both: 'Both',
    },
    confirmGlosses: {
      en: 'Continue with English',
      es: 'Continue with Spanish',
      both: 'Continue with both',
    },
    levelEyebrow: 'Starting level',
    levelQuestion: 'Where would you like to start?',
    noLevel: 'Choose later',
    markLowerLevels: 'Mark the lower levels as known',
    startWith: (deckName: string) => `Start with ${deckName}`,
    startWithoutLevel: 'Start without a level',
  },
  {
    step: (number, count) => `Paso ${number} de ${count}`,
    languageEyebrow: 'Te damos la bienvenida a Zilu',
    languageQuestion: '¿En qué idioma quieres usar la aplicación?',
    changeLater: 'Puedes cambiarlo más adelante.',
    continueInLanguage: 'Continuar en español',
    restoreBackup: 'Restaurar una copia',
    glossEyebrow: 'Significados',
    glossQuestion: '¿En qué idioma quieres ver los significados?',
    glossChoices: {
      en: 'Inglés',
      es: 'Español',
      both: 'Ambos',
    },
    confirmGlosses: {
      en: 'Continuar con inglés',
      es: 'Continuar con español',
      both: 'Continuar con ambos',
    },
    levelEyebrow: 'Nivel inicial',
    levelQuestion: '¿Por dónde quieres empezar?',
    noLevel: 'Elegir más tarde',
    markLowerLevels: 'Dar por sabidos los niveles anteriores',
    startWith: deckName => `Empezar con ${deckName}`,
    startWithoutLevel: 'Empezar sin nivel',
  },
);
