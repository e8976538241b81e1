// The text of the Settings tab and of the reminder.
import { defineMessages } from '../defineMessages';

export const settings = defineMessages(
  {
    languageGroup: 'Language',
    interfaceLanguage: 'Interface language',
    showEnglish: 'English glosses',
    showSpanish: 'Spanish glosses',
    reviewGroup: 'Review',
    dailyNew: 'New cards per day',
    numberRange: (min: number, max: number) => `Enter a whole number from ${min} to ${max}.`,
    retention: 'Desired retention',
    retentionHint: 'Higher means more reviews.',
    playOnReveal: 'Play the word on reveal',
    reminderGroup: 'Reminder',
    reminder: 'Daily reminder',
    reminderHint: 'Only on days when cards are due.',
    reminderTime: 'Reminder time',
    permissionDenied:
      'Notifications are off for Zilu. Allow them in the system settings, then turn the reminder on again.',
    schedulingFailed: 'The reminder could not be scheduled, so it is off.',
    notification: {
      channelName: 'Review reminders',
      title: 'Cards are ready',
      body: 'Review them whenever you have a moment.',
    },
    aboutGroup: 'About',
  },
  {
    languageGroup: 'Idioma',
    interfaceLanguage: 'Idioma de la interfaz',
    showEnglish: 'Significados en inglés',
    showSpanish: 'Significados en español',
    reviewGroup: 'Repaso',
    dailyNew: 'Tarjetas nuevas al día',
    numberRange: (min, max) => `Escribe un número entero de ${min} a ${max}.`,
    retention: 'Retención deseada',
    retentionHint: 'Cuanto más alta, más repasos.',
    playOnReveal: 'Reproducir al ver la respuesta',
    reminderGroup: 'Recordatorio',
    reminder: 'Recordatorio diario',
    reminderHint: 'Solo los días con tarjetas pendientes.',
    reminderTime: 'Hora del recordatorio',
    permissionDenied:
      'Las notificaciones de Zilu están desactivadas. Permítelas en los ajustes del sistema y vuelve a activar el recordatorio.',
    schedulingFailed: 'No se pudo programar el recordatorio, así que está desactivado.',
    notification: {
      channelName: 'Recordatorios de repaso',
      title: 'Tienes tarjetas listas',
      body: 'Repásalas cuando tengas un momento.',
    },
    aboutGroup: 'Acerca de',
  },
);
