import { strToU8, zipSync } from 'fflate';

/** Files as other programs write them, built by hand so that they owe nothing to Gantry's writers. */

const elements = (values) =>
  Object.entries(values)
    .flatMap(([name, value]) =>
      [value].flat().map((item) => `<${name}>${typeof item === 'object' ? elements(item) : item}</${name}>`),
    )
    .join('');

const shift = (from, to) => ({ FromTime: `${from}:00:00`, ToTime: `${to}:00:00` });
const workDay = (DayType) => ({
  DayType,
  DayWorking: 1,
  WorkingTimes: { WorkingTime: [shift('08', '12'), shift('13', '17')] },
});

/** A task from "03-01 08:00" to "03-02 17:00" of 2027, which lasts some working hours. */
export const msTask = (UID, Name, start, finish, hours, more = {}) => ({
  UID,
  Name,
  OutlineLevel: 1,
  Start: `2027-${start.replace(' ', 'T')}:00`,
  Finish: `2027-${finish.replace(' ', 'T')}:00`,
  Duration: `PT${hours}H0M0S`,
  DurationFormat: 7,
  ...more,
});

/** MS Project's XML with its standard week, which has a lunch break. */
export function msProject(tasks, { exceptions = [], ...more } = {}) {
  const WeekDay = [{ DayType: 1, DayWorking: 0 }, ...[2, 3, 4, 5, 6].map(workDay), { DayType: 7, DayWorking: 0 }];
  const Calendars = { Calendar: { UID: 1, WeekDays: { WeekDay }, Exceptions: { Exception: exceptions } } };
  const content = elements({ Title: 'Shed', CalendarUID: 1, Calendars, Tasks: { Task: tasks }, ...more });
  return `<?xml version="1.0"?>\n<Project xmlns="http://schemas.microsoft.com/project">${content}</Project>`;
}

/** A workbook from each sheet's `sheetData`. Its styles are: general, a date, a percent, and days. */
export function workbook(sheets, { strings = [], properties = '', format = '0&quot; weeks&quot;' } = {}) {
  const names = Object.keys(sheets);
  const list = (item) => names.map(item).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="r">${properties}<sheets>${list((name, n) => `<sheet name="${name}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${list((_, n) => `<Relationship Id="r${n}" Target="worksheets/s${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts><cellXfs>${[0, 14, 9, 164].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((string) => `<si>${string}</si>`).join('')}</sst>`,
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/worksheets/s${n}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
    mtime: '2027-01-01T12:00',
  });
}

const shared = (reference, index) => `<c r="${reference}" t="s"><v>${index}</v></c>`;

/** Dig lasts two weeks from 5 April 2027, and is 1% done. */
export const smallWorkbook = (properties = '', serial = 46482) =>
  workbook(
    {
      Cover: `<row r="1">${shared('A1', 0)}</row><row r="2"><c r="B2"><v>7</v></c></row>`,
      Plan: `<row r="2">${['B', 'C', 'D', 'F'].map((column, n) => shared(`${column}2`, n + 1)).join('')}</row>
        <row r="4">${shared('B4', 5)}<c r="C4" s="1"><f>A1+1</f><v>${serial}</v></c><c r="D4" s="3"><v>2</v></c><c r="F4" s="2"><v>0.01</v></c></row>`,
    },
    {
      properties,
      strings: [
        ...['Shed', 'Task', 'Start', 'Duration', 'Progress'].map((text) => `<t>${text}</t>`),
        '<r><t>Dig </t></r><r><rPr><b/></rPr><t>&#128512;</t></r><rPh><t>ディグ</t></rPh>',
      ],
    },
  );
