/** The years for which every calendar behind a holiday is known, the Islamic and the Hebrew one included. */
export const HOLIDAY_YEARS = { first: 1970, last: 2075, atOnce: 20 } as const;

/** A country, as `DE`, or a part of one, as `DE.BY` or `DE.BY.A`. */
export interface Region {
  readonly id: string;
  readonly name: string;
}

export interface Country extends Region {
  /** The parts that may have holidays of their own. Most countries have none. */
  readonly regions: readonly Region[];
}

export interface Holiday {
  readonly name: string;
  /** As `2027-12-24`. Both days are included. */
  readonly from: string;
  readonly to: string;
}
