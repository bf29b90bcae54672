import type { Instant } from '@yonkoma/domain/common/instants';
import pg from 'pg';

/** Makes a connection write instants as `parseInstant` expects, whatever the server's defaults. */
export async function setInstantFormat(client: pg.ClientBase): Promise<void> {
  await client.query(`set timezone = 'UTC'; set datestyle = 'ISO'`);
}

/**
 * Turns `2027-01-10 07:42:22.5+00` into `2027-01-10T07:42:22.500Z`. A round trip through `Date`
 * would be the largest cost of reading a calendar.
 */
function parseInstant(text: string): Instant {
  const date = text.slice(0, 10);
  const time = text.slice(11, 19);
  const fraction = text.slice(20, -'+00'.length);
  return `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}

/** Rows carry instants as ISO 8601 strings and counts as numbers, as the domain does. */
export function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseInstant);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}
