import { de, defineMessages, en, es, fr } from '../catalogue';

export const projectMessages = defineMessages({
  en: {
    empty: 'No projects yet — create one',
    emptyHint: 'One plan, shown as a task list, a Gantt chart and a calendar.',
    new: 'New',
    newProject: 'New project',
    create: 'Create',
    example: 'Open an example project',
    noTasks: 'No tasks yet',
    notCreated: 'The project could not be stored. Free some space on this device and try again.',
    actionsFor: (name: string) => `Actions for ${name}`,
    deleteQuestion: (name: string) => `Delete “${name}”?`,
    deleteDetail: (n: number) =>
      en(n, 'The project and its # task will be deleted.', 'The project and its # tasks will be deleted.'),
    deleted: (name: string) => `Deleted “${name}”`,
    unreadable: (n: number) =>
      en(n, '# project on this device could not be read.', '# projects on this device could not be read.'),
  },
  fr: {
    empty: 'Aucun projet — créez-en un',
    emptyHint: 'Un seul plan, en liste de tâches, en diagramme de Gantt et en calendrier.',
    new: 'Nouveau',
    newProject: 'Nouveau projet',
    create: 'Créer',
    example: 'Ouvrir un projet d’exemple',
    noTasks: 'Aucune tâche',
    notCreated: 'Le projet n’a pas pu être enregistré. Libérez de l’espace sur l’appareil et réessayez.',
    actionsFor: (name) => `Actions pour ${name}`,
    deleteQuestion: (name) => `Supprimer « ${name} » ?`,
    deleteDetail: (n) => fr(n, 'Le projet (# tâche) sera supprimé.', 'Le projet et ses # tâches seront supprimés.'),
    deleted: (name) => `« ${name} » supprimé`,
    unreadable: (n) =>
      fr(n, '# projet de cet appareil n’a pas pu être lu.', '# projets de cet appareil n’ont pas pu être lus.'),
  },
  de: {
    empty: 'Noch keine Projekte – legen Sie eines an',
    emptyHint: 'Ein Plan, gezeigt als Aufgabenliste, Gantt-Diagramm und Kalender.',
    new: 'Neu',
    newProject: 'Neues Projekt',
    create: 'Anlegen',
    example: 'Beispielprojekt öffnen',
    noTasks: 'Noch keine Aufgaben',
    notCreated:
      'Das Projekt konnte nicht gespeichert werden. Schaffen Sie Platz auf dem Gerät und versuchen Sie es erneut.',
    actionsFor: (name) => `Aktionen für ${name}`,
    deleteQuestion: (name) => `„${name}“ löschen?`,
    deleteDetail: (n) => de(n, 'Das Projekt wird mit # Aufgabe gelöscht.', 'Das Projekt wird mit # Aufgaben gelöscht.'),
    deleted: (name) => `„${name}“ gelöscht`,
    unreadable: (n) =>
      de(
        n,
        '# Projekt auf diesem Gerät konnte nicht gelesen werden.',
        '# Projekte auf diesem Gerät konnten nicht gelesen werden.',
      ),
  },
  es: {
    empty: 'Aún no hay proyectos: crea uno',
    emptyHint: 'Un solo plan, como lista de tareas, diagrama de Gantt y calendario.',
    new: 'Nuevo',
    newProject: 'Nuevo proyecto',
    create: 'Crear',
    example: 'Abrir un proyecto de ejemplo',
    noTasks: 'Aún no hay tareas',
    notCreated: 'No se pudo guardar el proyecto. Libera espacio en el dispositivo y vuelve a intentarlo.',
    actionsFor: (name) => `Acciones de ${name}`,
    deleteQuestion: (name) => `¿Eliminar «${name}»?`,
    deleteDetail: (n) => es(n, 'Se eliminará el proyecto con # tarea.', 'Se eliminará el proyecto con sus # tareas.'),
    deleted: (name) => `«${name}» eliminado`,
    unreadable: (n) =>
      es(n, 'No se pudo leer # proyecto de este dispositivo.', 'No se pudieron leer # proyectos de este dispositivo.'),
  },
});
