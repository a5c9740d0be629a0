/** By SQL text, the name under which PostgreSQL keeps a prepared query. */
export const statementNames = new Map();

const LONGEST_LIST = 24;

class Slot {
  constructor(pick) {
    this.pick = pick;
  }
}

const slotsIn = partOf =>
  new Proxy({}, {get: (_target, name) => new Slot(values => partOf(values)[name])});

/**
 * A query on a busy path, built once for each database: building costs more than running it.
 * `build(db, values)` may only hand its values on. Gives `(db, values) => rows`.
 */
export function prepared(build) {
  const byDatabase = new WeakMap();
  return async (db, values) => {
    const {adapter} = db.getExecutor();
    if (!byDatabase.has(adapter)) {
      const compiled = build(
        db,
        slotsIn(given => given),
      ).compile();
      byDatabase.set(adapter, compiled);
      if (!statementNames.has(compiled.sql)) {
        statementNames.set(compiled.sql, `prepared_${statementNames.size}`);
      }
    }
    const query = byDatabase.get(adapter);
    const parameters = query.parameters.map(each =>
      each instanceof Slot ? each.pick(values) : each,
    );
    return (await db.executeQuery({...query, parameters})).rows;
  };
}

/**
 * The same for a query over a list of objects: `build(db, items)` gives `(db, items) => rows`.
 * It is built once for each length, so a long list goes in several parts.
 */
export function preparedForList(build) {
  const byLength = Array.from({length: LONGEST_LIST + 1}, (_, length) =>
    prepared(db =>
      build(
        db,
        Array.from({length}, (_item, index) => slotsIn(items => items[index])),
      ),
    ),
  );
  return async (db, items) => {
    const rows = [];
    for (let start = 0; start < items.length; start += LONGEST_LIST) {
      const part = items.slice(start, start + LONGEST_LIST);
      rows.push(...(await byLength[part.length](db, part)));
    }
    return rows;
  };
}

/** For a prepared insert: a row of these columns. */
export const columnsOf = columns => item =>
  Object.fromEntries(columns.map(name => [name, item[name]]));
