import { STATUSES, type Status } from '../model/records';
import { foldText } from '../queries/search';

/** Statuses, yes and no, and lists of names, as cells hold them. */

/** Folded, and without spaces or marks. */
const STATUS_WORDS: Record<Status, RegExp> = {
  notStarted:
    /^(NOTSTARTED|TODO|OPEN|NEW|PLANNED|BACKLOG|FUTURETASK|(NON|PAS)(COMMENCE|DEMARRE)E?|AFAIRE|TACHEFUTURE|NICHT(BEGONNEN|GESTARTET)|OFFEN|GEPLANT|NEU|ZUKUNFTIGERVORGANG|SIN(EMPEZAR|INICIAR|COMENZAR)|NO(INICIAD|COMENZAD)[OA]|PENDIENTE|PORHACER|TAREAFUTURA)$/,
  inProgress:
    /^(INPROGRESS|STARTED|DOING|ONGOING|ACTIVE|UNDERWAY|WIP|WORKINGONIT|ENCOURS|COMMENCEE?|IN(ARBEIT|BEARBEITUNG)|BEGONNEN|LAUFT|LAUFEND|EN(CURSO|PROGRESO|PROCESO|MARCHA))$/,
  onHold:
    /^(ONHOLD|PAUSED|BLOCKED|WAITING|STUCK|DEFERRED|EN(ATTENTE|PAUSE)|SUSPENDUE?|BLOQUEE?|PAUSIERT|ANGEHALTEN|ZURUCKGESTELLT|WARTEND|BLOCKIERT|EN(ESPERA|PAUSA)|(PAUSAD|BLOQUEAD)[OA])$/,
  complete:
    /^(COMPLETED?|DONE|FINISHED|CLOSED|(TERMINE|ACHEVE|FAIT|FINI)E?|ERLEDIGT|ABGESCHLOSSEN|FERTIG|(COMPLETAD|TERMINAD|FINALIZAD|HECH|COMPLET)[OA])$/,
};

const LONGEST = 40;
const keyOf = (cell: string) => (cell.length > LONGEST ? '' : foldText(cell).replace(/[ ._-]/g, ''));

export function readStatus(cell: string): Status | undefined {
  const key = keyOf(cell);
  return STATUSES.find((status) => STATUS_WORDS[status].test(key));
}

export function readYesNo(cell: string): boolean | undefined {
  const key = keyOf(cell);
  if (/^(YES|Y|TRUE|X|1|OUI|VRAI|JA|WAHR|SI|VERDADERO|✓|✔)$/.test(key)) return true;
  return /^(NO|N|FALSE|0|NON|FAUX|NEIN|FALSCH|FALSO)$/.test(key) ? false : undefined;
}

/** What people and MS Project write for "nothing here". */
export const saysNothing = (cell: string): boolean => /^([-–—]*|#?N\/?[AVC]|NOD|NULL|NONE)$/i.test(cell);

/** "Ana, Ben[50%]". Where semicolons part the names, a comma belongs to its name, as it does inside quotation marks. */
export function readNames(cell: string): string[] {
  const each = cell.includes(';') ? /\s*"(?:[^"]|"")*"|[^;\n]+/g : /\s*"(?:[^"]|"")*"|[^,\n]+/g;
  return (cell.match(each) ?? []).flatMap((written) => {
    const name = written.trim();
    const quoted = /^"([^]*)"$/.exec(name);
    return (quoted ? quoted[1]!.replace(/""/g, '"') : name.replace(/\[\d[^[\]]*\]$/, '').trim()) || [];
  });
}

export const namesText = (names: readonly string[]): string =>
  names.map((name) => (/[;,"[\n]/.test(name) || saysNothing(name) ? `"${name.replace(/"/g, '""')}"` : name)).join('; ');
