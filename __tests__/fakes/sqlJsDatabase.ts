/** The part of expo-sqlite's `SQLiteDatabase` that the app uses, on a real SQLite engine. */
export function wrapSqlJsDatabase(engine) {
  function selectRows(sql) {
    const [{ columns, values } = { columns: [], values: [] }] = engine.exec(sql);
    return values.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  }

  return {
    execAsync: async (sql) => void engine.exec(sql),
    runAsync: async (sql, parameters) => void engine.run(sql, parameters),
    getAllAsync: async (sql) => selectRows(sql),
    getFirstAsync: async (sql) => selectRows(sql)[0] ?? null,
    async withTransactionAsync(task) {
      engine.exec('BEGIN');
      try {
        await task();
        engine.exec('COMMIT');
      } catch (error) {
        // On a full disk SQLite may already have rolled back. expo-sqlite ignores that too.
        await Promise.allSettled([this.execAsync('ROLLBACK')]);
        throw error;
      }
    },
  };
}
