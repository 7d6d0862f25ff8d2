import { LIMITS } from '../model/limits';
import type { Phase, Plan } from '../plan/plan';
import { foldText, matchingNames } from '../queries/search';

/** `@` names a resource and `#` a phase. One that the project does not have yet has no id. */
export interface Tag {
  mark: '@' | '#';
  name: string;
  id?: string;
}

export type Taggable = Pick<Plan, 'phases' | 'resources'>;

/** A mark at the start of a word, so not that of an e-mail address, and all up to the next one or a comma. */
const MARKED = /(?:^|\s)([@#])([^\s@#,;][^@#,;]*?)(?=\s[@#]|[,;]|$)/g;
/**
 * A new name has no punctuation and no digit in its first word, which leaves "#2", "@5pm" and "@example.com" as text.
 * Its words are joined by `_`.
 */
const NEW_NAME = /^[^\d\s.:!?()/"_]+(?:_[^\s.:!?()/"]*)?$/;
const BEING_TYPED = /(?:^|\s)([@#])([^@#,;\n]*)$/;

const MOST_WORDS = Math.max(LIMITS.phaseName, LIMITS.resourceName) / 2;

type Named = Pick<Phase, 'id' | 'name'>;

const listFor = ({ phases, resources }: Taggable, mark: string): readonly Named[] =>
  mark === '@' ? resources : phases;
const spaced = (text: string) => text.replace(/_/g, ' ').trim();

const lookups = new WeakMap<readonly Named[], Map<string, Named>>();

/** Cached, since a pasted list is read again at each keystroke. */
function byFoldedName(list: readonly Named[]): Map<string, Named> {
  let lookup = lookups.get(list);
  if (!lookup) lookups.set(list, (lookup = new Map(list.map((item) => [foldText(spaced(item.name)), item]))));
  return lookup;
}

/** The tag that the words begin with, and how many of them it takes: the longest name that is known, or a new one. */
function leadingTag(mark: Tag['mark'], words: readonly string[], known: Taggable): [Tag, number] | undefined {
  const byName = byFoldedName(listFor(known, mark));
  for (let count = Math.min(words.length, MOST_WORDS); count > 0; count--) {
    const item = byName.get(foldText(spaced(words.slice(0, count).join(' '))));
    if (item && !/^\d+$/.test(item.name)) return [{ mark, name: item.name, id: item.id }, count];
  }
  const name = spaced(words[0]!);
  return name && NEW_NAME.test(words[0]!) ? [{ mark, name }, 1] : undefined;
}

/** Takes the tags out of a line. A task has one phase, so a second stays text. */
export function readTags(line: string, known: Taggable): { text: string; tags: Tag[] } {
  const tags: Tag[] = [];
  const text = line.replace(MARKED, (whole, mark: Tag['mark'], rest: string) => {
    const words = rest.trim().split(/\s+/);
    const found = mark === '#' && tags.some((tag) => tag.mark === '#') ? undefined : leadingTag(mark, words, known);
    if (!found) return whole;
    tags.push(found[0]);
    return ['', ...words.slice(found[1])].join(' ');
  });
  return { text: tags.length ? text.replace(/,(\s*,)+/g, ',').replace(/^[\s,]+|(?<![\s,])[\s,]+$/g, '') : line, tags };
}

/** In "#Ground floor" only the user can tell whether the second word belongs to the new name or to the task. */
function newNameOfAllWords(mark: Tag['mark'], typed: string, known: Taggable): string | undefined {
  const words = typed.trim().split(/\s+/);
  const [tag] = leadingTag(mark, words, known) ?? [];
  return tag && !tag.id && words.length > 1 && NEW_NAME.test(words.join('_')) ? words.join('_') : undefined;
}

/** The names that would complete a tag at the end of the text, each with the text that it would give. */
export function tagSuggestions(text: string, known: Taggable): (Tag & { completed: string })[] {
  const [, sign, typed = ''] = BEING_TYPED.exec(text) ?? [];
  const mark = sign as Tag['mark'] | undefined;
  if (!mark || typed.startsWith(' ')) return [];
  const before = text.slice(0, text.length - typed.length);
  const names = matchingNames(listFor(known, mark), typed)
    .filter(({ name }) => foldText(name) !== foldText(typed))
    .map(({ id, name }) => ({ mark, id, name, completed: `${before}${name} ` }));
  const joined = names.length === 0 && newNameOfAllWords(mark, typed, known);
  return joined ? [{ mark, name: spaced(joined), completed: `${before}${joined} ` }] : names;
}
