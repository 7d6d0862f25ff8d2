import { de, defineMessages, en, es, fr } from '../catalogue';

export const fileMessages = defineMessages({
  en: {
    import: 'Import file',
    importing: 'Importing',
    imported: (name: string) => `Imported “${name}”`,
    open: 'Open',
    export: 'Export',
    notExported: 'The project could not be exported',
    notWritten: 'The file could not be written. Free some space on this device and try again.',
    unreadable: "This file can't be read",
    another: 'Choose another file',
    causes: {
      notOpened: 'The device could not open it.',
      empty: 'It is empty.',
      notText: 'It is damaged, or is not text in UTF-8.',
      truncated: 'It ends too early. Download or export it again.',
      notJson: 'It is damaged: it is not valid JSON.',
      foreign: 'It is neither a .pj2 project nor a project in the older format.',
      newer: 'It was made by a newer version of Gantry. Update the app to import it.',
    },
    limits: {
      megabytes: (n: number) => en(n, 'A file may be up to # MB.'),
      tasks: (n: number) => en(n, 'A file may hold up to # tasks.'),
      todosPerTask: (n: number) => en(n, 'A file may hold up to # to-dos per task.'),
      records: (n: number) => en(n, 'A file may hold up to # records.'),
      depth: (n: number) => en(n, 'A file may be nested up to # levels deep.'),
    },
    records: { project: 'Project', phases: 'Phase', resources: 'Resource', tasks: 'Task', todos: 'To-do' },
    problems: {
      notADate: 'Write it as a real date in the order year-month-day, such as 2020-12-31',
      repeatedId: 'An earlier record has the same id',
    },
    repairs: {
      references: (n: number) =>
        en(
          n,
          'Removed # reference to a parent, phase or resource that the file lacks.',
          'Removed # references to parents, phases or resources that the file lacks.',
        ),
      cycles: (n: number) =>
        en(
          n,
          'Removed # link that made a task its own ancestor.',
          'Removed # links that made tasks their own ancestors.',
        ),
      todos: (n: number) =>
        en(n, 'Left out # to-do whose task the file lacks.', 'Left out # to-dos whose tasks the file lacks.'),
    },
  },
  fr: {
    import: 'Importer un fichier',
    importing: 'Importation',
    imported: (name) => `« ${name} » importé`,
    open: 'Ouvrir',
    export: 'Exporter',
    notExported: 'Le projet n’a pas pu être exporté',
    notWritten: 'Le fichier n’a pas pu être écrit. Libérez de l’espace sur l’appareil et réessayez.',
    unreadable: 'Ce fichier est illisible',
    another: 'Choisir un autre fichier',
    causes: {
      notOpened: 'L’appareil n’a pas pu l’ouvrir.',
      empty: 'Il est vide.',
      notText: 'Il est endommagé, ou ce n’est pas du texte en UTF-8.',
      truncated: 'Il est incomplet. Téléchargez-le ou exportez-le à nouveau.',
      notJson: 'Il est endommagé : ce n’est pas du JSON valide.',
      foreign: 'Ce n’est ni un projet .pj2 ni un projet à l’ancien format.',
      newer: 'Il provient d’une version plus récente de Gantry. Mettez l’app à jour pour l’importer.',
    },
    limits: {
      megabytes: (n) => fr(n, 'Un fichier peut peser jusqu’à # Mo.'),
      tasks: (n) => fr(n, 'Un fichier peut contenir jusqu’à # tâches.'),
      todosPerTask: (n) => fr(n, 'Un fichier peut contenir jusqu’à # éléments à faire par tâche.'),
      records: (n) => fr(n, 'Un fichier peut contenir jusqu’à # enregistrements.'),
      depth: (n) => fr(n, 'Un fichier peut avoir jusqu’à # niveaux d’imbrication.'),
    },
    records: { project: 'Projet', phases: 'Phase', resources: 'Ressource', tasks: 'Tâche', todos: 'Élément à faire' },
    problems: {
      notADate: 'Écrivez une date réelle dans l’ordre année-mois-jour, comme 2020-12-31',
      repeatedId: 'Un enregistrement précédent a le même identifiant',
    },
    repairs: {
      references: (n) =>
        fr(
          n,
          '# référence à un parent, une phase ou une ressource absents du fichier a été retirée.',
          '# références à des parents, phases ou ressources absents du fichier ont été retirées.',
        ),
      cycles: (n) => fr(n, '# lien circulaire a été retiré.', '# liens circulaires ont été retirés.'),
      todos: (n) =>
        fr(n, '# élément à faire sans tâche a été ignoré.', '# éléments à faire sans tâche ont été ignorés.'),
    },
  },
  de: {
    import: 'Datei importieren',
    importing: 'Import läuft',
    imported: (name) => `„${name}“ importiert`,
    open: 'Öffnen',
    export: 'Exportieren',
    notExported: 'Das Projekt konnte nicht exportiert werden',
    notWritten:
      'Die Datei konnte nicht geschrieben werden. Schaffen Sie Platz auf dem Gerät und versuchen Sie es erneut.',
    unreadable: 'Diese Datei ist nicht lesbar',
    another: 'Andere Datei wählen',
    causes: {
      notOpened: 'Das Gerät konnte sie nicht öffnen.',
      empty: 'Sie ist leer.',
      notText: 'Sie ist beschädigt oder kein Text in UTF-8.',
      truncated: 'Sie ist unvollständig. Laden oder exportieren Sie sie erneut.',
      notJson: 'Sie ist beschädigt: Sie enthält kein gültiges JSON.',
      foreign: 'Sie ist weder ein .pj2-Projekt noch ein Projekt im älteren Format.',
      newer: 'Sie stammt aus einer neueren Version von Gantry. Aktualisieren Sie die App, um sie zu importieren.',
    },
    limits: {
      megabytes: (n) => de(n, 'Eine Datei darf bis zu # MB groß sein.'),
      tasks: (n) => de(n, 'Eine Datei darf bis zu # Aufgaben enthalten.'),
      todosPerTask: (n) => de(n, 'Eine Datei darf bis zu # To-dos je Aufgabe enthalten.'),
      records: (n) => de(n, 'Eine Datei darf bis zu # Datensätze enthalten.'),
      depth: (n) => de(n, 'Eine Datei darf bis zu # Ebenen tief verschachtelt sein.'),
    },
    records: { project: 'Projekt', phases: 'Phase', resources: 'Ressource', tasks: 'Aufgabe', todos: 'To-do' },
    problems: {
      notADate: 'Schreiben Sie ein gültiges Datum als Jahr-Monat-Tag, etwa 2020-12-31',
      repeatedId: 'Ein früherer Datensatz hat dieselbe ID',
    },
    repairs: {
      references: (n) =>
        de(
          n,
          '# Verweis auf eine fehlende Aufgabe, Phase oder Ressource wurde entfernt.',
          '# Verweise auf fehlende Aufgaben, Phasen oder Ressourcen wurden entfernt.',
        ),
      cycles: (n) => de(n, '# kreisförmige Verknüpfung wurde gelöst.', '# kreisförmige Verknüpfungen wurden gelöst.'),
      todos: (n) => de(n, '# To-do ohne Aufgabe wurde ausgelassen.', '# To-dos ohne Aufgabe wurden ausgelassen.'),
    },
  },
  es: {
    import: 'Importar archivo',
    importing: 'Importando',
    imported: (name) => `«${name}» importado`,
    open: 'Abrir',
    export: 'Exportar',
    notExported: 'No se pudo exportar el proyecto',
    notWritten: 'No se pudo escribir el archivo. Libera espacio en el dispositivo y vuelve a intentarlo.',
    unreadable: 'No se puede leer este archivo',
    another: 'Elegir otro archivo',
    causes: {
      notOpened: 'El dispositivo no pudo abrirlo.',
      empty: 'Está vacío.',
      notText: 'Está dañado o no es texto en UTF-8.',
      truncated: 'Está incompleto. Descárgalo o expórtalo de nuevo.',
      notJson: 'Está dañado: no es JSON válido.',
      foreign: 'No es un proyecto .pj2 ni un proyecto en el formato anterior.',
      newer: 'Se creó con una versión más reciente de Gantry. Actualiza la app para importarlo.',
    },
    limits: {
      megabytes: (n) => es(n, 'Un archivo puede ocupar hasta # MB.'),
      tasks: (n) => es(n, 'Un archivo puede contener hasta # tareas.'),
      todosPerTask: (n) => es(n, 'Un archivo puede contener hasta # pendientes por tarea.'),
      records: (n) => es(n, 'Un archivo puede contener hasta # registros.'),
      depth: (n) => es(n, 'Un archivo puede tener hasta # niveles de anidación.'),
    },
    records: { project: 'Proyecto', phases: 'Fase', resources: 'Recurso', tasks: 'Tarea', todos: 'Pendiente' },
    problems: {
      notADate: 'Escribe una fecha real en el orden año-mes-día, como 2020-12-31',
      repeatedId: 'Un registro anterior tiene el mismo identificador',
    },
    repairs: {
      references: (n) =>
        es(
          n,
          'Se quitó # referencia a una tarea, fase o recurso que falta en el archivo.',
          'Se quitaron # referencias a tareas, fases o recursos que faltan en el archivo.',
        ),
      cycles: (n) => es(n, 'Se quitó # vínculo circular.', 'Se quitaron # vínculos circulares.'),
      todos: (n) => es(n, 'Se omitió # pendiente sin tarea.', 'Se omitieron # pendientes sin tarea.'),
    },
  },
});
