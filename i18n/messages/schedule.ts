import { de, defineMessages, en, es, fr } from '../catalogue';

/** What an edit does to the schedule. */
export const scheduleMessages = defineMessages({
  en: {
    finishMoves: (change: string) => `Finish ${change}`,
    willFollow: (n: number) => en(n, '# task follows', '# tasks follow'),
    followed: (n: number) => en(n, '# task followed', '# tasks followed'),
    waitsFor: (name: string) => `Waits for ${name}`,
  },
  fr: {
    finishMoves: (change) => `Fin du projet ${change}`,
    willFollow: (n) => fr(n, '# tâche suit', '# tâches suivent'),
    followed: (n) => fr(n, '# tâche a suivi', '# tâches ont suivi'),
    waitsFor: (name) => `Attend ${name}`,
  },
  de: {
    finishMoves: (change) => `Projektende ${change}`,
    willFollow: (n) => de(n, '# Aufgabe folgt', '# Aufgaben folgen'),
    followed: (n) => de(n, '# Aufgabe ist gefolgt', '# Aufgaben sind gefolgt'),
    waitsFor: (name) => `Wartet auf ${name}`,
  },
  es: {
    finishMoves: (change) => `Fin del proyecto ${change}`,
    willFollow: (n) => es(n, 'Se mueve # tarea más', 'Se mueven # tareas más'),
    followed: (n) => es(n, 'Se ha movido # tarea más', 'Se han movido # tareas más'),
    waitsFor: (name) => `Espera a ${name}`,
  },
});
