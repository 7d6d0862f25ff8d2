import { de, defineMessages, en, es, fr } from '../catalogue';

/** What an import had to change or leave out. */
export const remarkMessages = defineMessages({
  en: {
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
    headings: (n: number) =>
      en(
        n,
        '# row heads others, and becomes a phase or a line in their notes.',
        '# rows head others, and become phases or lines in their notes.',
      ),
    byPosition: (_n: number) => 'The table has no IDs, so predecessors count its tasks from 1.',
    elapsed: (n: number) =>
      en(
        n,
        '# task lies on a day off or outside working hours. It counts elapsed time, so that its dates stay.',
        '# tasks lie on days off or outside working hours. They count elapsed time, so that their dates stay.',
      ),
    intoHours: (n: number) =>
      en(
        n,
        '# task keeps its days, with its times moved into the working hours.',
        '# tasks keep their days, with their times moved into the working hours.',
      ),
    lengthFromDates: (n: number) =>
      en(
        n,
        'The duration of # task does not match its dates. The dates count.',
        'The durations of # tasks do not match their dates. The dates count.',
      ),
    lastingMilestones: (n: number) =>
      en(
        n,
        '# milestone has a duration, so it is an ordinary task.',
        '# milestones have a duration, so they are ordinary tasks.',
      ),
    lagShortened: (n: number) =>
      en(
        n,
        '# link would push its task later, so it gets a shorter lag.',
        '# links would push their tasks later, so they get shorter lags.',
      ),
    tooManyLinks: (n: number) =>
      en(
        n,
        'Left out # link: a task waits for at most 100 others.',
        'Left out # links: a task waits for at most 100 others.',
      ),
    shortened: (n: number) =>
      en(
        n,
        '# name or note is too long and is cut. A task’s full name is in its notes.',
        '# names or notes are too long and are cut. A task’s full name is in its notes.',
      ),
    inactive: (n: number) => en(n, 'Left out # inactive task.', 'Left out # inactive tasks.'),
    costs: (_n: number) => 'Left out costs and rates.',
    work: (_n: number) => 'Left out hours of work per task and resource.',
    deadlines: (n: number) => en(n, 'Left out # deadline.', 'Left out # deadlines.'),
    customFields: (_n: number) => 'Left out custom fields.',
    baselines: (_n: number) => 'Left out all baselines but the first.',
    calendars: (_n: number) => 'Left out other calendars and alternate weeks. The tasks keep their dates.',
    specialDays: (n: number) =>
      en(n, 'Left out # special day: a project holds 1,000.', 'Left out # special days: a project holds 1,000.'),
  },
  fr: {
    references: (n) =>
      fr(
        n,
        '# référence à une tâche, une phase ou une ressource absentes du fichier a été retirée.',
        '# références à des tâches, phases ou ressources absentes du fichier ont été retirées.',
      ),
    cycles: (n) => fr(n, '# lien circulaire a été retiré.', '# liens circulaires ont été retirés.'),
    todos: (n) => fr(n, '# élément à faire sans tâche a été ignoré.', '# éléments à faire sans tâche ont été ignorés.'),
    headings: (n) =>
      fr(
        n,
        '# ligne en coiffe d’autres : elle devient une phase ou une ligne de leurs notes.',
        '# lignes en coiffent d’autres : elles deviennent des phases ou des lignes de leurs notes.',
      ),
    byPosition: () => 'Le tableau n’a pas de numéros : les prédécesseurs comptent ses tâches à partir de 1.',
    elapsed: (n) =>
      fr(
        n,
        '# tâche tombe hors du temps ouvré. Elle compte en temps écoulé pour garder ses dates.',
        '# tâches tombent hors du temps ouvré. Elles comptent en temps écoulé pour garder leurs dates.',
      ),
    intoHours: (n) =>
      fr(
        n,
        '# tâche garde ses jours, avec ses heures ramenées dans l’horaire de travail.',
        '# tâches gardent leurs jours, avec leurs heures ramenées dans l’horaire de travail.',
      ),
    lengthFromDates: (n) =>
      fr(
        n,
        'La durée de # tâche ne correspond pas à ses dates. Les dates l’emportent.',
        'La durée de # tâches ne correspond pas à leurs dates. Les dates l’emportent.',
      ),
    lastingMilestones: (n) =>
      fr(
        n,
        '# jalon a une durée et devient une tâche ordinaire.',
        '# jalons ont une durée et deviennent des tâches ordinaires.',
      ),
    lagShortened: (n) =>
      fr(
        n,
        '# lien retarderait sa tâche : son délai est réduit.',
        '# liens retarderaient leurs tâches : leur délai est réduit.',
      ),
    tooManyLinks: (n) =>
      fr(
        n,
        '# lien omis : une tâche en attend 100 autres au plus.',
        '# liens omis : une tâche en attend 100 autres au plus.',
      ),
    shortened: (n) =>
      fr(
        n,
        '# nom ou note trop long est coupé. Le nom complet d’une tâche est dans ses notes.',
        '# noms ou notes trop longs sont coupés. Le nom complet d’une tâche est dans ses notes.',
      ),
    inactive: (n) => fr(n, '# tâche inactive omise.', '# tâches inactives omises.'),
    costs: () => 'Coûts et taux omis.',
    work: () => 'Heures de travail par tâche et par ressource omises.',
    deadlines: (n) => fr(n, '# échéance omise.', '# échéances omises.'),
    customFields: () => 'Champs personnalisés omis.',
    baselines: () => 'Seule la première planification de référence est reprise.',
    calendars: () => 'Autres calendriers et semaines particulières omis. Les tâches gardent leurs dates.',
    specialDays: (n) =>
      fr(
        n,
        '# jour particulier omis : un projet en contient 1 000.',
        '# jours particuliers omis : un projet en contient 1 000.',
      ),
  },
  de: {
    references: (n) =>
      de(
        n,
        '# Verweis auf eine fehlende Aufgabe, Phase oder Ressource wurde entfernt.',
        '# Verweise auf fehlende Aufgaben, Phasen oder Ressourcen wurden entfernt.',
      ),
    cycles: (n) => de(n, '# kreisförmige Verknüpfung wurde gelöst.', '# kreisförmige Verknüpfungen wurden gelöst.'),
    todos: (n) => de(n, '# To-do ohne Aufgabe wurde ausgelassen.', '# To-dos ohne Aufgabe wurden ausgelassen.'),
    headings: (n) =>
      de(
        n,
        '# Zeile steht über anderen und wird zur Phase oder zu einer Zeile in deren Notizen.',
        '# Zeilen stehen über anderen und werden zu Phasen oder zu Zeilen in deren Notizen.',
      ),
    byPosition: () => 'Die Tabelle hat keine Nummern, daher zählen Vorgänger ihre Aufgaben ab 1.',
    elapsed: (n) =>
      de(
        n,
        '# Aufgabe liegt außerhalb der Arbeitszeit. Sie zählt fortlaufende Zeit, damit ihre Termine bleiben.',
        '# Aufgaben liegen außerhalb der Arbeitszeit. Sie zählen fortlaufende Zeit, damit ihre Termine bleiben.',
      ),
    intoHours: (n) =>
      de(
        n,
        '# Aufgabe behält ihre Tage; ihre Uhrzeiten rücken in die Arbeitszeit.',
        '# Aufgaben behalten ihre Tage; ihre Uhrzeiten rücken in die Arbeitszeit.',
      ),
    lengthFromDates: (n) =>
      de(
        n,
        'Bei # Aufgabe passt die Dauer nicht zu den Terminen. Es gelten die Termine.',
        'Bei # Aufgaben passt die Dauer nicht zu den Terminen. Es gelten die Termine.',
      ),
    lastingMilestones: (n) =>
      de(
        n,
        '# Meilenstein hat eine Dauer und wird zur normalen Aufgabe.',
        '# Meilensteine haben eine Dauer und werden zu normalen Aufgaben.',
      ),
    lagShortened: (n) =>
      de(
        n,
        '# Verknüpfung würde ihre Aufgabe verschieben und erhält eine kürzere Wartezeit.',
        '# Verknüpfungen würden ihre Aufgaben verschieben und erhalten kürzere Wartezeiten.',
      ),
    tooManyLinks: (n) =>
      de(
        n,
        '# Verknüpfung ausgelassen: Eine Aufgabe wartet auf höchstens 100 andere.',
        '# Verknüpfungen ausgelassen: Eine Aufgabe wartet auf höchstens 100 andere.',
      ),
    shortened: (n) =>
      de(
        n,
        '# Name oder Notiz ist zu lang und wird gekürzt. Der volle Name einer Aufgabe steht in ihren Notizen.',
        '# Namen oder Notizen sind zu lang und werden gekürzt. Der volle Name einer Aufgabe steht in ihren Notizen.',
      ),
    inactive: (n) => de(n, '# inaktive Aufgabe ausgelassen.', '# inaktive Aufgaben ausgelassen.'),
    costs: () => 'Kosten und Sätze ausgelassen.',
    work: () => 'Arbeitsstunden je Aufgabe und Ressource ausgelassen.',
    deadlines: (n) => de(n, '# Stichtag ausgelassen.', '# Stichtage ausgelassen.'),
    customFields: () => 'Benutzerdefinierte Felder ausgelassen.',
    baselines: () => 'Nur der erste Basisplan wurde übernommen.',
    calendars: () => 'Weitere Kalender und abweichende Wochen ausgelassen. Die Aufgaben behalten ihre Termine.',
    specialDays: (n) =>
      de(n, '# Sondertag ausgelassen: Ein Projekt fasst 1.000.', '# Sondertage ausgelassen: Ein Projekt fasst 1.000.'),
  },
  es: {
    references: (n) =>
      es(
        n,
        'Se quitó # referencia a una tarea, fase o recurso que falta en el archivo.',
        'Se quitaron # referencias a tareas, fases o recursos que faltan en el archivo.',
      ),
    cycles: (n) => es(n, 'Se quitó # vínculo circular.', 'Se quitaron # vínculos circulares.'),
    todos: (n) => es(n, 'Se omitió # pendiente sin tarea.', 'Se omitieron # pendientes sin tarea.'),
    headings: (n) =>
      es(
        n,
        '# fila encabeza otras y pasa a ser una fase o una línea de sus notas.',
        '# filas encabezan otras y pasan a ser fases o líneas de sus notas.',
      ),
    byPosition: () => 'La tabla no tiene identificadores, así que las predecesoras cuentan sus tareas desde 1.',
    elapsed: (n) =>
      es(
        n,
        '# tarea cae fuera del tiempo laborable. Cuenta tiempo continuo para conservar sus fechas.',
        '# tareas caen fuera del tiempo laborable. Cuentan tiempo continuo para conservar sus fechas.',
      ),
    intoHours: (n) =>
      es(
        n,
        '# tarea conserva sus días, con sus horas ajustadas al horario laboral.',
        '# tareas conservan sus días, con sus horas ajustadas al horario laboral.',
      ),
    lengthFromDates: (n) =>
      es(
        n,
        'La duración de # tarea no coincide con sus fechas. Mandan las fechas.',
        'La duración de # tareas no coincide con sus fechas. Mandan las fechas.',
      ),
    lastingMilestones: (n) =>
      es(
        n,
        '# hito tiene duración y pasa a ser una tarea normal.',
        '# hitos tienen duración y pasan a ser tareas normales.',
      ),
    lagShortened: (n) =>
      es(
        n,
        '# vínculo retrasaría su tarea, así que se acorta su desfase.',
        '# vínculos retrasarían sus tareas, así que se acorta su desfase.',
      ),
    tooManyLinks: (n) =>
      es(
        n,
        'Se omitió # vínculo: una tarea espera como máximo a otras 100.',
        'Se omitieron # vínculos: una tarea espera como máximo a otras 100.',
      ),
    shortened: (n) =>
      es(
        n,
        '# nombre o nota es demasiado largo y se recorta. El nombre completo de una tarea está en sus notas.',
        '# nombres o notas son demasiado largos y se recortan. El nombre completo de una tarea está en sus notas.',
      ),
    inactive: (n) => es(n, 'Se omitió # tarea inactiva.', 'Se omitieron # tareas inactivas.'),
    costs: () => 'Se omitieron los costes y las tarifas.',
    work: () => 'Se omitieron las horas de trabajo por tarea y recurso.',
    deadlines: (n) => es(n, 'Se omitió # fecha límite.', 'Se omitieron # fechas límite.'),
    customFields: () => 'Se omitieron los campos personalizados.',
    baselines: () => 'Solo se importó la primera línea base.',
    calendars: () => 'Se omitieron otros calendarios y semanas alternativas. Las tareas conservan sus fechas.',
    specialDays: (n) =>
      es(
        n,
        'Se omitió # día especial: un proyecto admite 1000.',
        'Se omitieron # días especiales: un proyecto admite 1000.',
      ),
  },
});
