/** By SQL text, the name under which PostgreSQL keeps a prepared query. */
export const statementNames = new Map();

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, {get: (_target, name) => new Slot(name)});

/**
 * A query on a busy path, built once for each database: building costs more than running it.
 * `build(db, values)` may only hand its values on. Gives `(db, values) => rows`.
 */
export function prepared(build) {
  const byDatabase = new WeakMap();
  return async (db, values) => {
    const {adapter} = db.getExecutor();
    if (!byDatabase.has(adapter)) {
      const compiled = build(db, slots).compile();
      byDatabase.set(adapter, compiled);
      if (!statementNames.has(compiled.sql)) {
        statementNames.set(compiled.sql, `prepared_${statementNames.size}`);
      }
    }
    const query = byDatabase.get(adapter);
    const parameters = query.parameters.map(each =>
      each instanceof Slot ? values[each.name] : each,
    );
    return (await db.executeQuery({...query, parameters})).rows;
  };
}
