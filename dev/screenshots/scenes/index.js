// A scene is { name, options, open }: options are passed to openPreview, with a locale for the
// browser if the scene needs one, and open(page) leads from the first screen to the state.
import { campaignScenes } from './campaigns';
import { channelScenes } from './channels';
import { dashboardScenes } from './dashboard';
import { entryScenes } from './entries';
import { planScenes } from './plan';
import { settingsScenes } from './settings';

export const SCENES = [
  ...dashboardScenes,
  ...entryScenes,
  ...campaignScenes,
  ...channelScenes,
  ...planScenes,
  ...settingsScenes,
];
