import { expect } from '@playwright/test';
import { standsStill } from './touch';

export { staircase } from '../../core/testing/staircase';

/** The Gantt chart's parts. */
export function chartOn(page) {
  const chart = {
    name: (id) => page.getByTestId(`gantt-name-${id}`),
    bar: (id) => page.getByTestId(`gantt-bar-${id}`),
    grip: (name) => page.getByTestId(`gantt-grip-${name}`),
    ghost: (id) => page.getByTestId(`gantt-ghost-${id}`),
    card: page.getByTestId('gantt-card'),
    arrow: (id) => page.getByTestId(`gantt-arrow-${id}`),
    /** The header's cell that begins on a date such as "2027-03-01". */
    date: (date) => page.getByTestId(`gantt-date-${date}`),
    caption: page.getByTestId('gantt-caption'),
    linkBar: page.getByTestId('gantt-link-bar'),
    /** The box in which bars show. */
    view: () => page.getByTestId('gantt-view').boundingBox(),
    box: (id) => chart.bar(id).boundingBox(),
    /** The ids of the drawn rows, from the top. */
    ids: () =>
      page
        .getByTestId(/^gantt-name-/)
        .evaluateAll((names) => names.map((name) => name.dataset.testid.slice('gantt-name-'.length))),
    /** Whether the start and the end of a bar are in view. */
    async ends(id) {
      const [view, box] = [await chart.view(), await chart.box(id)];
      // A change of scale mounts the bars anew.
      if (!box) return undefined;
      return [box.x, box.x + box.width].map((edge) => edge >= view.x && edge <= view.x + view.width);
    },
    expectInView: (id) => expect.poll(() => chart.ends(id)).toEqual([true, true]),
    expectParent: (id, parent) =>
      parent
        ? expect(chart.name(id)).toHaveAccessibleName(new RegExp(`child of ${parent}$`))
        : expect(chart.name(id)).not.toHaveAccessibleName(/child of/),
    lifted: () => expect(chart.caption).toBeVisible(),
    settled: () => standsStill(page, '[data-testid^="gantt-bar-"]'),
  };
  return chart;
}
