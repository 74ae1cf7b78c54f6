import type { VisionModels } from '../models/visionModels';
import type { AiServiceSettings } from './aiServiceSettings';

export interface RemoteBackendOptions {
  settings: AiServiceSettings;
  /** Remove people before a scene is sent, and the background of an opaque cut-out. */
  models: VisionModels;
}
