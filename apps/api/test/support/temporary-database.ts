import { randomBytes } from 'node:crypto';

import { loadDevelopmentEnvironment } from '../../dev/environment.js';
import { executeSql, prepareDatabase, replaceDatabaseName } from '../../dev/prepare-database.js';

/** Creates a migrated database beside the one that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const { DATABASE_URL } = loadDevelopmentEnvironment();
  const name = `utterpost_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DATABASE_URL, name);
  await prepareDatabase(url);

  return {
    url,
    executeSql: (sql: string) => executeSql(url, sql),
    drop: async () => {
      await executeSql(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
