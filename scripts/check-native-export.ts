import { readNativeBundles } from './native-export.ts';

const PRODUCTION_ENTRY = '/apps/mobile/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/apps\/mobile\/(.*\/)?(dev|test)\//;

for (const { platform, sourcePaths } of readNativeBundles()) {
  if (!sourcePaths.includes(PRODUCTION_ENTRY)) {
    throw new Error(`the ${platform} bundle does not contain ${PRODUCTION_ENTRY}`);
  }
  const developmentPaths = sourcePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.info(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
