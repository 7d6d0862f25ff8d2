import { createStore, useStore, type StoreApi } from 'zustand';
import type { ViewPrefs } from '@/core/queries/prefs';
import type { ProjectStore } from '@/store/project-store';
import { NO_NEW_ITEMS, type NewItems } from '@/components/shared/fields/ItemAdder';
import { useProject } from '@/components/shared/state/project';

/** What has been typed into a task's list and is not saved yet. */
export interface TodoDraft {
  /** By the id of the item. */
  renames: Readonly<Record<string, string>>;
  next: NewItems;
}

export const EMPTY_DRAFT: TodoDraft = { renames: {}, next: NO_NEW_ITEMS };

interface TodoState {
  /** The phase's id, `UNASSIGNED`, or null for all phases. */
  page: string | null;
  editing: boolean;
  /** Tasks that the user has expanded or collapsed, against the mode's default. */
  flipped: ReadonlySet<string>;
  /** Tasks that were edited since edit mode began. They stay listed without their last item. */
  edited: ReadonlySet<string>;
  /** By the id of the task. */
  typed: ReadonlyMap<string, TodoDraft>;
}

export const isOpen = (flipped: TodoState['flipped'], mode: ViewPrefs['todoMode'], id: string): boolean =>
  flipped.has(id) === (mode === 'collapsed');

/** It outlives the view and its recycled rows, so that neither leaving nor scrolling loses typed text. */
const stores = new WeakMap<ProjectStore, StoreApi<TodoState>>();

function storeOf(project: ProjectStore): StoreApi<TodoState> {
  const initial = (): TodoState => ({
    page: null,
    editing: false,
    flipped: new Set(),
    edited: new Set(),
    typed: new Map(),
  });
  if (!stores.has(project)) stores.set(project, createStore(initial));
  return stores.get(project)!;
}

export const useTodoStore = (): StoreApi<TodoState> => storeOf(useProject());

export const useTodoState = <Part>(select: (state: TodoState) => Part): Part => useStore(useTodoStore(), select);
