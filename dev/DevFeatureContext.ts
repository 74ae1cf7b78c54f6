import type { FeatureContext } from '../services/release/FeatureContext';
import type { DevSettingsStore } from './settings/devSettings';

export interface DevFeatureContext extends FeatureContext {
  settings: DevSettingsStore;
}
