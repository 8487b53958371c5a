import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['apps/api/openapi.json', 'apps/mobile/src/shared/api/schema.generated.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api');
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  throw new Error(`regenerated the stale ${stalePaths.join(' and ')}; commit the result`);
}
