import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from '.';

/** Each one takes memory in every connection to PostgreSQL. */
const MOST_STATEMENTS = 100;

/** The names under which PostgreSQL keeps statements parsed and planned, by their SQL. */
export const statementNames = new Map<string, string>();

export function keepPlanned<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  const { size } = statementNames;
  if (size < MOST_STATEMENTS && !statementNames.has(query.sql)) {
    statementNames.set(query.sql, `govproc_${size}`);
  }
  return query;
}

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * For the busiest queries, where building and planning cost more than running. `build` is called
 * once for each set of defined values, with placeholders: it may ask whether a value is there, but
 * not what it is. Name the columns, since a kept `select *` fails once a newer process adds one.
 */
export function prepared<Values extends object, Row>(
  build: (database: Database, values: Values) => Compilable<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  const forms = new Map<string, CompiledQuery<Row>>();

  function formFor(database: Database, names: (keyof Values)[]) {
    const key = `${database.dialect} ${names.join()}`;
    const known = forms.get(key);
    if (known) return known;
    const placeholders = Object.fromEntries(names.map((name) => [name, new Placeholder(name)]));
    const form = keepPlanned(build(database, placeholders as Values).compile());
    forms.set(key, form);
    return form;
  }

  return async (database, values) => {
    const names = Object.keys(values) as (keyof Values)[];
    const { sql, query, queryId, parameters } = formFor(
      database,
      names.filter((name) => values[name] !== undefined),
    );
    const { rows } = await database.db.executeQuery<Row>({
      sql,
      query,
      queryId,
      parameters: parameters.map((each) =>
        each instanceof Placeholder ? values[each.name as keyof Values] : each,
      ),
    });
    // The driver's list grows old while it waits, and rows left in it would outlive the request.
    return rows.splice(0);
  };
}
