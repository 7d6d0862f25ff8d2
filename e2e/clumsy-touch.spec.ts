// Looking never edits. CLUMSY_SEED picks other touches, and WIDE_TESTS makes five times as many.
import fc from 'fast-check';
import { expect, hours, pointOf, test } from './support';
import { block, shieldGone } from './support/calendar';

const SEED = Number(process.env.CLUMSY_SEED ?? 18);
const ROUNDS = process.env.WIDE_TESTS ? 5 : 1;
const DIRECTIONS = 12;

/** A block lies under most points of any day that the swipes may reach. */
const TASKS = Array.from({ length: 20 }, (_, n) => ({
  id: `t${n}`,
  name: `Task ${n}`,
  start: `2027-03-${String(n + 1).padStart(2, '0')} 09:00`,
  duration: hours(7),
  durationMode: 'elapsed',
  todos: ['a', 'b', 'c'].map((item) => `${item}${n}`),
}));

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

/**
 * `taps` are targets, each with the number of edits that one deliberate tap makes. A clearly vertical drag on a grip
 * or a block is an edit, so vertical swipes start at `scrollsAt`. The others start anywhere, and every third at `grip`.
 */
const VIEWS = {
  Tasks: {
    grip: 22,
    taps: ({ page, gantry }) => [
      [gantry.row('t1'), 0],
      [gantry.button('Move Task 1'), 0],
      [gantry.row('t2').getByRole('checkbox'), 1],
      [page.getByRole('button', { name: /Task 3.*Not started/ }).last(), 0],
    ],
  },
  Calendar: {
    scrollsAt: 25,
    taps: ({ page }) => [
      [page.getByRole('button', { name: / 10 March 2027/ }), 0],
      [block(page, 't9'), 0],
      [page.getByTestId('calendar-handle-t9'), 0],
    ],
  },
  'To Do': {
    grip: 30,
    taps: ({ page, gantry }) => [
      [checkbox(page, 'b0'), 1],
      [gantry.button('Edit'), 0],
      [gantry.button('Delete a0'), 1],
    ],
  },
};

test('swipes, slipped taps and double taps change no more than one deliberate tap', async ({ page, gantry, touch }) => {
  await gantry.open(TASKS);
  const numbers = fc.sample(fc.noBias(fc.integer({ min: 0, max: 1000 })), { seed: SEED, numRuns: 1000 });
  const between = (least, most) => least + ((most - least) * numbers.pop()) / 1000;
  const undo = page.locator('[aria-label="Undo"]').first();

  for (const [view, { grip, scrollsAt = 200, taps }] of Object.entries(VIEWS)) {
    // A tap only stops the list while it still runs on from the last swipe.
    await expect(async () => {
      await page.keyboard.press('Escape');
      await gantry.goTo(view);
      await expect(page.getByRole('tab', { name: view, selected: true })).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0] });
    for (const [target, edits] of taps({ page, gantry })) {
      await shieldGone(page);
      const at = await pointOf(target);
      const again = { x: at.x + between(-10, 10), y: at.y + between(-10, 10) };
      await touch.tapQuickly([at, again], { x: between(-6, 6), y: between(-6, 6) });
      await shieldGone(page);
      await expect(page.getByRole('dialog').nth(1)).toHaveCount(0);
      await page.keyboard.press('Escape');
      if (edits) await undo.tap();
      await expect(undo, `after a double tap on ${target}`).toBeDisabled();
    }

    for (let swipe = 0; swipe < ROUNDS * DIRECTIONS; swipe++) {
      // In steps of 150°, which reach every 30° without going the same way for long.
      const degrees = (swipe * 150) % 360;
      const anywhere = (swipe % 3 === 1 && grip) || between(60, 340);
      const from = { x: degrees % 180 === 90 ? scrollsAt : anywhere, y: between(300, 560) };
      const [angle, length] = [((degrees + between(-5, 5)) * Math.PI) / 180, between(30, 170)];
      const to = { x: from.x + length * Math.cos(angle), y: from.y + length * Math.sin(angle) };
      await touch.quickly(() => touch.drag(from, to, 4));
      await expect(page.getByRole('dialog').or(page.getByRole('menu'))).toHaveCount(0);
      await expect(undo, `${view}, after ${degrees}° from ${JSON.stringify(from)}`).toBeDisabled();
    }
  }
});
