import { de, defineMessages, en, es, fr } from '../catalogue';

export const calendarMessages = defineMessages({
  en: {
    forms: { month: 'Month', day: 'Day' },
    layout: 'Layout',
    layouts: { time: 'Time layout', gantt: 'Gantt layout' },
    previousDay: 'Previous day',
    nextDay: 'Next day',
    more: (n: number) => en(n, '# more task', '# more tasks'),
    nothing: { month: 'No tasks this month', day: 'No tasks on this day' },
    goTo: (date: string) => `Go to ${date}`,
  },
  fr: {
    forms: { month: 'Mois', day: 'Jour' },
    layout: 'Disposition',
    layouts: { time: 'Par heure', gantt: 'En barres de Gantt' },
    previousDay: 'Jour précédent',
    nextDay: 'Jour suivant',
    more: (n) => fr(n, '# autre tâche', '# autres tâches'),
    nothing: { month: 'Aucune tâche ce mois-ci', day: 'Aucune tâche ce jour' },
    goTo: (date) => `Aller au ${date}`,
  },
  de: {
    forms: { month: 'Monat', day: 'Tag' },
    layout: 'Anordnung',
    layouts: { time: 'Nach Uhrzeit', gantt: 'Als Gantt-Balken' },
    previousDay: 'Vorheriger Tag',
    nextDay: 'Nächster Tag',
    more: (n) => de(n, '# weitere Aufgabe', '# weitere Aufgaben'),
    nothing: { month: 'Keine Aufgaben in diesem Monat', day: 'Keine Aufgaben an diesem Tag' },
    goTo: (date) => `Zum ${date}`,
  },
  es: {
    forms: { month: 'Mes', day: 'Día' },
    layout: 'Disposición',
    layouts: { time: 'Por hora', gantt: 'En barras de Gantt' },
    previousDay: 'Día anterior',
    nextDay: 'Día siguiente',
    more: (n) => es(n, '# tarea más', '# tareas más'),
    nothing: { month: 'No hay tareas este mes', day: 'No hay tareas este día' },
    goTo: (date) => `Ir al ${date}`,
  },
});
