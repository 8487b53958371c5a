import { loadDevelopmentEnvironment } from '../../dev/environment.js';
import { hasDatabase } from '../../dev/prepare-database.js';
import { exitWithError } from '../../src/platform/logging/exit-with-error.js';

/** Reports an unreachable PostgreSQL once, instead of in every HTTP test. */
export default async function checkDatabaseServer() {
  await hasDatabase(loadDevelopmentEnvironment().DATABASE_URL).catch(exitWithError);
}
