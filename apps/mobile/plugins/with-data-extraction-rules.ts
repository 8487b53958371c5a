import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_PATH = 'xml/data_extraction_rules';

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'plugins/data-extraction-rules.xml'),
        join(platformProjectRoot, `app/src/main/res/${RESOURCE_PATH}.xml`),
      );
      return modConfig;
    },
  ]);

/** Disables device-to-device transfer, which ignores `allowBackup: false` since Android 12. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RESOURCE_PATH}`;
    return modConfig;
  });

export default withDataExtractionRules;
