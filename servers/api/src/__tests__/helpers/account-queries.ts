/** Returns the rows of every table that has any, by table name. */
export async function dumpTables(database) {
  const { rows: tables } = await database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const { rows } = await database.query(`SELECT * FROM "${tablename}"`);
    if (rows.length > 0) {
      rowsByTable[tablename] = rows;
    }
  }
  return rowsByTable;
}

export async function getPlaceRating(database, placeId) {
  const { rows } = await database.query(
    'SELECT rating::float FROM places WHERE id = $1',
    [placeId],
  );
  return rows[0].rating;
}
