/** The version of the records' tables and fields. The app and the server exchange records only within one. */
export const SCHEMA = 2;
