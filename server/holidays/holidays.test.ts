import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { HOLIDAY_YEARS } from '@/core/sync/holidays';
import { HttpBackend } from '@/store/sync/http-backend';
import { clientFor, signUp } from '../testing/client.mjs';
import { newDatabase, spawnServer } from '../testing/processes.mjs';
import { serverForSuite } from '../testing/servers';
import { listCountries, listHolidays } from './holidays';

const server = serverForSuite('SQLite');
let api;
beforeAll(async () => void (api = await signUp(server.address)));

const days = async (region, year) => (await listHolidays(region, year, year, 'en')).map(({ from }) => from.slice(5));

test('countries and regions are named and sorted in the user’s language', async () => {
  const countries = await new HttpBackend(server.address).fetchCountries(api.token, 'fr');
  const names = countries.map(({ name }) => name);
  expect(names.indexOf('Égypte')).toBeLessThan(names.indexOf('Espagne'));
  expect(countries.find(({ id }) => id === 'DE')).toMatchObject({
    name: 'Allemagne',
    regions: expect.arrayContaining([{ id: 'DE.BY.A', name: 'Bayern: Stadt Augsburg' }]),
  });
  expect(countries.find(({ id }) => id === 'CH').regions).toContainEqual({ id: 'CH.GE', name: 'Canton de Genève' });
});

test('a region has its own holidays beside the country’s', async () => {
  const germany = ['01-01', '03-26', '03-29', '05-01', '05-06', '05-17', '10-03', '12-25', '12-26'];
  expect(await days('DE', 2027)).toEqual(germany);
  expect(await days('DE.SN', 2027)).toEqual([...germany, '10-31', '11-17'].sort());
  expect(await days('DE.BY.A', 2027)).toContain('08-08');
});

test('a day in lieu counts, and half a day does not', async () => {
  expect(await days('GB.ENG', 2027)).toEqual(expect.arrayContaining(['12-27', '12-28']));
  expect(await days('IS', 2027)).not.toContain('12-24');
});

test('a feast of several days is one range, also in the first and last year', async () => {
  for (const year of [HOLIDAY_YEARS.first, HOLIDAY_YEARS.last]) {
    for (const country of ['AE', 'IL']) expect((await days(country, year)).length).toBeGreaterThan(5);
  }
  expect(await listHolidays('AE', 2027, 2027, 'de')).toContainEqual({
    name: 'Opferfest',
    from: '2027-05-16',
    to: '2027-05-18',
  });
});

test('every region that is listed can be asked for', async () => {
  const ids = (await listCountries('en')).flatMap(({ id, regions }) => [id, ...regions.map((region) => region.id)]);
  const oddest = ids.filter((id) => !/^[A-Z]{2}(\.[A-Z\d]{1,3})*$/.test(id));
  for (const id of oddest)
    expect([id, (await api.get(`/holidays?region=${id}&from=2027&to=2027`)).status]).toEqual([id, 200]);
});

test('the gantry command knows the Chinese calendar, whatever the zone that it runs in', async () => {
  const { env, drop } = await newDatabase('SQLite');
  const { address, stop } = await spawnServer({ ...env, TZ: 'America/Los_Angeles' });
  onTestFinished(() => stop().then(drop));
  const holidays = await new HttpBackend(address).fetchHolidays((await signUp(address)).token, 'SG', 2027, 2028, 'en');
  expect(holidays).toContainEqual({ name: 'Chinese New Year', from: '2027-02-06', to: '2027-02-06' });
  expect(holidays.at(-1).from).toBe('2028-12-25');
});

test.each([
  ['region=DE.XX&from=2027&to=2027', 404],
  ['region=ZZ&from=2027&to=2027', 404],
  ['region=DE.constructor&from=2027&to=2027', 404],
  ['region=DE&from=2027', 400],
  ['region=DE&from=2028&to=2027', 400],
  ['region=DE&from=2020&to=2040', 400],
  ['region=DE&from=2200&to=2200', 400],
])('%s is refused', async (query, status) => {
  expect((await api.get(`/holidays?${query}`)).status).toBe(status);
});

test('a stranger gets no holidays', async () => {
  expect((await clientFor(server.address).get('/holidays/countries')).status).toBe(401);
});
