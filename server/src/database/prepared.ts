import type { Compilable, CompiledQuery, QueryResult } from 'kysely';

import type { Database } from './database';

const statementNameByText = new Map<string, string>();

/** Undefined for a statement that PostgreSQL is to plan on each execution. */
export function getStatementName(text: string): string | undefined {
  return statementNameByText.get(text);
}

/**
 * Executes `query` as a named statement, which each database connection parses and plans once.
 * Only for queries whose plan suits any parameter values, such as a lookup by a unique key, and
 * whose text has few variants.
 */
export function executePrepared<Row>(
  database: Database,
  query: CompiledQuery<Row>,
): Promise<QueryResult<Row>> {
  if (!statementNameByText.has(query.sql)) {
    statementNameByText.set(query.sql, `statement_${statementNameByText.size}`);
  }
  return database.executeQuery(query);
}

class Placeholder {
  constructor(readonly key: PropertyKey) {}
}

type BuildQuery<Values, Row> = (database: Database, values: Values) => Compilable<Row>;
type RunQuery<Values, Row> = (database: Database, values: Values) => Promise<Row[]>;

function createQueryTemplate<Values extends object, Row>(
  buildQuery: BuildQuery<Values, Row>,
): (database: Database, values: Values) => CompiledQuery<Row> {
  const placeholders = new Proxy({}, { get: (_target, key) => new Placeholder(key) }) as Values;
  let template: CompiledQuery<Row> | undefined;
  return (database, values) => {
    template ??= buildQuery(database, placeholders).compile();
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.key as keyof Values] : parameter,
    );
    return { sql: template.sql, query: template.query, queryId: template.queryId, parameters };
  };
}

/**
 * Builds a query's SQL once; PostgreSQL still plans each execution for its values. `buildQuery`
 * receives a placeholder for each value, so it can pass values to the builder but cannot inspect,
 * spread or branch on them.
 */
export function compileQuery<Values extends object, Row>(
  buildQuery: BuildQuery<Values, Row>,
): RunQuery<Values, Row> {
  const getQuery = createQueryTemplate(buildQuery);
  return async (database, values) =>
    (await database.executeQuery<Row>(getQuery(database, values))).rows;
}

/** Combines `compileQuery` and `executePrepared`, and has the conditions of both. */
export function prepareQuery<Values extends object, Row>(
  buildQuery: BuildQuery<Values, Row>,
): RunQuery<Values, Row> {
  const getQuery = createQueryTemplate(buildQuery);
  return async (database, values) =>
    (await executePrepared<Row>(database, getQuery(database, values))).rows;
}

/** `prepareQuery` for a query whose only value is an id. */
export function prepareLookup<Row>(buildQuery: BuildQuery<string, Row>): RunQuery<string, Row> {
  const queryRows = prepareQuery((database, { id }: { id: string }) => buildQuery(database, id));
  return (database, id) => queryRows(database, { id });
}

/** Selects properties by name, which also works on the placeholders of `prepareQuery`. */
export function pickColumns<Row, Column extends keyof Row>(
  row: Row,
  columns: readonly Column[],
): Pick<Row, Column> {
  return Object.fromEntries(columns.map((column) => [column, row[column]])) as Pick<Row, Column>;
}
