import { historyScenes } from './history.scenes';
import { launchScenes } from './launch.scenes';
import { paywallScenes } from './paywall.scenes';
import { previewScenes } from './preview.scenes';
import { recordScenes } from './record.scenes';
import { revisionScenes } from './revision.scenes';
import { settingsScenes } from './settings.scenes';

export const ALL_SCENES = Object.entries({
  ...launchScenes,
  ...recordScenes,
  ...previewScenes,
  ...revisionScenes,
  ...historyScenes,
  ...paywallScenes,
  ...settingsScenes,
});
