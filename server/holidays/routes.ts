import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { LOCALES } from '../../core/model/records';
import { HOLIDAY_YEARS } from '../../core/sync/holidays';
import { ApiError } from '../../core/sync/protocol';
import { readInput } from '../input';
import { listCountries, listHolidays } from './holidays';

const locale = v.optional(v.picklist(LOCALES), 'en');
const year = v.pipe(v.string(), v.regex(/^\d{4}$/), v.transform(Number));
const countriesQuery = v.object({ locale });
const holidaysQuery = v.object({
  region: v.pipe(v.string(), v.regex(/^[A-Z]{2}(\.[\w-]{1,20}){0,2}$/)),
  from: year,
  to: year,
  locale,
});

export function holidayRoutes(app: FastifyInstance): void {
  app.get('/holidays/countries', async ({ query }) => ({
    countries: await listCountries(readInput(countriesQuery, query).locale),
  }));

  app.get('/holidays', async ({ query }) => {
    const { region, from, to, locale } = readInput(holidaysQuery, query);
    const { first, last, atOnce } = HOLIDAY_YEARS;
    if (from < first || to > last || to < from || to - from >= atOnce) {
      throw new ApiError(400, 'badRequest', `from and to must span 1 to ${atOnce} years within ${first} to ${last}.`);
    }
    return { holidays: await listHolidays(region, from, to, locale) };
  });
}
