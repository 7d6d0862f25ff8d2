import { days, expect, test } from '../support';

for (const [durationMode, child] of [
  ['working', '10–11 Mar'],
  ['elapsed', /10(–| Mar, 09:00 – )12 Mar/],
]) {
  test(`a child follows its parent by five days in ${durationMode} time @both`, async ({ page, gantry }) => {
    await gantry.open([
      { name: 'Parent', start: '2027-03-03 09:00', durationMode },
      { name: 'Child', start: '2027-03-05 09:00', duration: days(2), durationMode, parentId: 'Parent' },
    ]);
    await gantry.edit('Parent');
    await gantry.pickDate('Start', /Monday,? 8 March/);
    await expect(page.getByText('1 task follows')).toBeVisible();
    await gantry.save();
    await expect(gantry.row('Child')).toContainText(child);
    await expect(gantry.row('Child')).toContainText('2 days');

    await gantry.toast().getByRole('button', { name: 'Undo' }).tap();
    await expect(gantry.row('Child')).toContainText(/(Child|Parent)5(–[78])? Mar/);
    await expect(gantry.row('Parent')).toContainText(/Parent3(–4)? Mar/);
  });
}
