import { useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { findTask } from '@/core/plan/plan';
import { filterSize } from '@/core/queries/filter';
import { withFoldToggled } from '@/core/queries/groups';
import type { ViewPrefs } from '@/core/queries/prefs';
import type { ProjectStore } from '@/store/project-store';
import type { ListRef } from '@/ui/List';
import { TOUCH_TARGET } from '@/ui/theme';
import { useProject } from '@/components/shared/state/project';
import { isHeader, rowKey, type ListRow } from './rows';

const NEW_LIST_ON = ['searchText', 'filter', 'sortKey', 'groupByStatus', 'groupByPhase'] as const;

/** Another search, filter or order is another list, read from its top. */
const isSameList = (a: ViewPrefs, b: ViewPrefs) => NEW_LIST_ON.every((key) => a[key] === b[key]);

/** The top row of each project's list, so that coming back from another view finds the same place. */
const places = new WeakMap<ProjectStore, { index: number; prefs: ViewPrefs }>();

/** Where the list was left or, the first time, the row above the first task that is not complete. */
function openingRow(project: ProjectStore, rows: readonly ListRow[]): number {
  const { plan, prefs } = project.state.getState();
  const place = places.get(project);
  if (place && isSameList(place.prefs, prefs)) return Math.min(place.index, rows.length - 1);
  if (filterSize(prefs.filter) > 0 || prefs.searchText) return 0;
  const firstOpen = rows.findIndex((row) => !isHeader(row) && findTask(plan, row.id)?.status !== 'complete');
  return Math.max(0, firstOpen - 1);
}

/** The FlashList props that open the list at its place. It also brings a task that has just been added into view. */
export function useListPlace(
  list: RefObject<ListRef<ListRow> | null>,
  rows: readonly ListRow[],
  addedId: string | undefined,
) {
  const project = useProject();
  const [topRow, setTopRow] = useState(() => openingRow(project, rows));
  // FlashList draws from its initial row until it hears of a scroll, so a list too short to scroll would keep blanks.
  const surelyScrolls = useWindowDimensions().height < rows.length * TOUCH_TARGET;

  const revealed = useRef(addedId);
  useEffect(() => {
    if (addedId === revealed.current) return;
    const index = rows.findIndex((row) => rowKey(row) === addedId);
    const { foldedGroups } = project.state.getState().prefs;
    const group = index < 0 && rows.filter(isHeader).find(({ tasks }) => tasks.some(({ id }) => id === addedId));
    if (group) return project.setPrefs({ foldedGroups: withFoldToggled(foldedGroups, group.key) });
    revealed.current = addedId;
    const visible = list.current?.computeVisibleIndices();
    if (index < 0 || !visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
  }, [addedId, rows, list, project]);

  useEffect(
    () =>
      project.state.subscribe(({ prefs }, before) => {
        if (isSameList(prefs, before.prefs)) return;
        // FlashList keeps going back to its initial row for a moment after it mounts.
        setTopRow(0);
        places.set(project, { index: 0, prefs });
        list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [project, list],
  );

  return {
    initialScrollIndex: (surelyScrolls && topRow) || undefined,
    onLoad() {
      if (!surelyScrolls && topRow > 0) void list.current?.scrollToIndex({ index: topRow, animated: false });
    },
    onScroll() {
      places.set(project, { index: list.current?.getFirstVisibleIndex() ?? 0, prefs: project.state.getState().prefs });
    },
  };
}
