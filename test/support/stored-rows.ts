import { sql } from 'kysely';

/** The tables in which any column of any row holds `text`. */
export async function findTablesContaining(server, text) {
  const tables = await server.database.introspection.getTables();
  const tableNames = [];
  for (const { name } of tables.filter(({ schema }) => schema === 'public')) {
    const { rows } = await sql`
      select 1 from ${sql.table(name)} as record where strpos(record::text, ${text}) > 0`.execute(
      server.database,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
