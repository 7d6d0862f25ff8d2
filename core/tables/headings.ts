import { foldText } from '../queries/search';
import { readUnit, type Unit } from './lengths';

/** What a column can stand for, in the order of the preview's menu. */
export const MEANINGS = [
  'name',
  'start',
  'end',
  'duration',
  'percent',
  'status',
  'phase',
  'resources',
  'predecessors',
  'notes',
  'milestone',
  'flag',
  'id',
  'outline',
  'skip',
] as const;
export type Meaning = (typeof MEANINGS)[number];

/**
 * Headings in the four languages, folded and without spaces or marks. Where a table has two of one meaning, the
 * earlier here wins. `deadline` gives the end, `effort` the duration and `description` the name only if nothing else
 * does.
 */
const WORDS: Record<Meaning | 'deadline' | 'effort' | 'description', string> = {
  name: `TASKNAME NOMDELATACHE NOMDETACHE NOMTACHE VORGANGSNAME AUFGABENNAME NOMBREDETAREA NOMBREDELATAREA ACTIVITYNAME
    TASKTITLE TASK TASKS TACHE TACHES AUFGABE AUFGABEN VORGANG VORGANGE TAREA TAREAS ACTIVITY ACTIVITIES ACTIVITE
    ACTIVITES AKTIVITAT TATIGKEIT ACTIVIDAD ACTIVIDADES ARBEITSPAKET NAME NOM NOMBRE BEZEICHNUNG TITLE TITRE TITEL TITULO
    INTITULE LIBELLE DESIGNATION SUBJECT BETREFF ASUNTO ITEMNAME CARDNAME SUMMARY ITEM ACTION TODO`,
  start: `START STARTDATE STARTS STARTSON BEGIN BEGINDATE BEGINNING DEBUT DATEDEDEBUT DATEDEBUT ANFANG BEGINN STARTDATUM
    ANFANGSDATUM STARTTERMIN ANFANGSTERMIN COMIENZO INICIO FECHADEINICIO FECHAINICIO FECHADECOMIENZO PLANNEDSTART
    PLANNEDSTARTDATE SCHEDULEDSTART DEBUTPREVU GEPLANTERANFANG GEPLANTERSTART INICIOPREVISTO FROM DU VON AB DESDE DATE
    DATUM FECHA`,
  end: `END ENDDATE ENDS FINISH FINISHDATE FIN DATEDEFIN DATEFIN ENDE ENDDATUM ENDTERMIN FERTIGSTELLEN FECHADEFIN
    FECHAFIN FECHADEFINALIZACION FINALIZACION FINAL PLANNEDFINISH PLANNEDEND PLANNEDENDDATE SCHEDULEDFINISH FINPREVUE
    GEPLANTESENDE FINPREVISTO DUE DUEDATE DUEON ECHEANCE DATEDECHEANCE FALLIG FALLIGAM FALLIGKEIT FALLIGKEITSDATUM
    VENCIMIENTO FECHADEVENCIMIENTO COMPLETIONDATE FERTIGSTELLUNGSDATUM FERTIGSTELLUNGSTERMIN FECHADETERMINO
    TO UNTIL AU BIS HASTA`,
  deadline: 'DEADLINE TARGETDATE DATELIMITE FRIST FECHALIMITE',
  duration: `DURATION DUREE DAUER DURACION ORIGINALDURATION PLANNEDDURATION SCHEDULEDDURATION LENGTH DUR NUMBEROF NOOF
    NOMBREDE NBDE NB ANZAHL`,
  effort: 'EFFORT WORK ESTIMATE ESTIMATED EST CHARGE TRAVAIL AUFWAND ARBEIT ESFUERZO TRABAJO',
  percent: `%COMPLETE PERCENTCOMPLETE %COMPLETED %DONE PERCENTDONE % PERCENT PERCENTAGE PROGRESS COMPLETION %ACHEVE
    POURCENTAGEACHEVE POURCENTAGE AVANCEMENT PROGRESSION %ABGESCHLOSSEN PROZENT FORTSCHRITT FERTIGSTELLUNG
    FERTIGSTELLUNGSGRAD %COMPLETADO PORCENTAJECOMPLETADO PORCENTAJE PROGRESO AVANCE COMPLETE DONE ACHEVE TERMINE FAIT
    ABGESCHLOSSEN ERLEDIGT FERTIG COMPLETADO HECHO`,
  status: 'STATUS STATE STATUT ETAT ZUSTAND ESTADO',
  phase: 'PHASE PHASES FASE STAGE ETAPE ETAPA ABSCHNITT SECTION SECTIONCOLUMN BUCKETNAME GROUP GROUPE GRUPPE GRUPO',
  resources: `RESOURCES RESOURCE RESOURCENAMES RESSOURCES RESSOURCE NOMSRESSOURCES NOMSDESRESSOURCES RESSOURCEN
    RESSOURCENNAMEN RECURSOS RECURSO NOMBRESDELOSRECURSOS ASSIGNEDTO ASSIGNED ASSIGNEE ASSIGNEES OWNER RESPONSIBLE WHO
    TRADE RESPONSABLE AFFECTEA ASSIGNEA QUI VERANTWORTLICH VERANTWORTLICHER ZUSTANDIG ZUGEWIESENAN WER GEWERK ASIGNADOA
    QUIEN`,
  predecessors: `PREDECESSORS PREDECESSOR PREDECESSEURS PREDECESSEUR VORGANGER PREDECESORAS PREDECESORA PREDECESORES
    ANTECESORES ANTECEDENTS DEPENDSON DEPENDENCIES DEPENDENCY DEPENDANCES ABHANGIGKEITEN DEPENDENCIAS BLOCKEDBY PRED`,
  notes: `NOTES NOTE NOTIZEN NOTIZ NOTAS NOTA REMARQUES REMARQUE REMARKS COMMENTS COMMENT COMMENTAIRES COMMENTAIRE
    BEMERKUNGEN BEMERKUNG ANMERKUNGEN KOMMENTAR KOMMENTARE COMENTARIOS OBSERVACIONES DETAILS`,
  description: 'DESCRIPTION TASKDESCRIPTION BESCHREIBUNG DESCRIPCION',
  milestone: 'MILESTONE JALON MEILENSTEIN HITO',
  flag: 'FLAG FLAGGED DRAPEAU MARKIERUNG MARKIERT MARCA MARCADA',
  id: 'ID # NO N NR NUM NUMBER NUMERO NUMMER TASKID ACTIVITYID ROW LFDNR POS',
  outline: `OUTLINELEVEL NIVEAUHIERARCHIQUE GLIEDERUNGSEBENE NIVELDEESQUEMA OUTLINENUMBER NUMEROHIERARCHIQUE
    GLIEDERUNGSNUMMER NUMERODEESQUEMA WBS PSP PSPCODE EDT`,
  // What other tools work out or keep for themselves.
  skip: `TOTALSLACK FREESLACK SLACK TOTALFLOAT FREEFLOAT FLOAT MARGETOTALE MARGELIBRE GESAMTEPUFFERZEIT PUFFER
    MARGENDEDEMORATOTAL SUCCESSORS SUCCESSEURS NACHFOLGER SUCESORAS CRITICAL TASKMODE MODETACHE VORGANGSMODUS
    MODODETAREA INDICATORS ACTIVE ASSIGNMENTS TASKCOLOR CREATED CREATEDAT CREATEDON CREATEDDATE CREELE ERSTELLT
    ERSTELLTAM CREADO LASTMODIFIED`,
};

export interface Heading {
  word: keyof typeof WORDS;
  rank: number;
  /** What a bare number below it counts. */
  unit?: Unit;
}

const KNOWN = new Map(
  Object.entries(WORDS).flatMap(([word, list]) =>
    list.split(/\s+/).map((key, rank) => [key, { word, rank } as Heading] as const),
  ),
);

const LONGEST = 60;
/** "Start (actual)" gives way to "Start (planned)". */
const NOT_THE_PLAN = /^(ACTUAL|BASELINE|IST|REEL|REAL)/;

/** What a heading says: "Task_Name", "% complete", "Duration (days)", "Hours". */
export function readHeading(cell: string): Heading | undefined {
  if (cell.length > LONGEST) return undefined;
  const folded = foldText(cell);
  const [main = '', aside = ''] = folded.split(/[([]/);
  const words = main.match(/[A-Z\d%#]+/g) ?? [];
  const key = words.join('');
  const plain = KNOWN.get(key) ?? KNOWN.get(key.replace('%', ''));
  if (plain) {
    const rank = plain.rank + (NOT_THE_PLAN.test(aside) ? LONGEST : 0);
    return { word: plain.word, rank, unit: readUnit(aside.replace(/^(IN|EN) |[^A-Z]/g, '')) };
  }
  // "Days" heads durations, while "Week" or "Month" heads a place in time.
  const alone = /..(S|GE|EN)$|^STD$/.test(key) ? readUnit(key) : undefined;
  if (alone?.value === 1) return { word: 'duration', rank: LONGEST, unit: alone };
  const unit = readUnit(words.pop() ?? '');
  const counted = unit && KNOWN.get(words.filter((word) => word !== 'IN' && word !== 'EN').join(''));
  return counted?.word === 'duration' || counted?.word === 'effort' ? { ...counted, unit } : undefined;
}

/** How far down the headings may stand. */
export const TITLE_ROWS = 30;

/** How many different headings a row has. A row of tasks that happens to hold one or two such words has none. */
export function headingScore(cells: readonly string[]): number {
  const words = new Set(cells.flatMap((cell) => readHeading(cell)?.word ?? []));
  const needed = (cells.some((cell) => /^\s*\d/.test(cell)) ? 3 : 2) - Number(words.has('name'));
  return words.size >= needed ? words.size : 0;
}

/** The row with the most headings, among the first. */
export function headingRowOf(rows: readonly (readonly string[])[]): { index: number; score: number } | undefined {
  const scores = rows.map(headingScore);
  const score = Math.max(0, ...scores);
  const index = scores.indexOf(score);
  // Below other rows, a lone "Task" is more likely a task.
  return score > 1 || (score === 1 && index === 0) ? { index, score } : undefined;
}
