import type { SceneName } from '../common/scenes/sceneConfig';

export const SCENE_LABELS: Record<SceneName, string> = {
  bedroom: 'Bedroom',
  'living-room': 'Lounge',
  hallway: 'Hallway',
  'fitting-room': 'Boutique',
  bathroom: 'Bathroom',
  wardrobe: 'Wardrobe',
  office: 'Office',
  bar: 'Bar',
  library: 'Library',
  campus: 'Campus',
  'green-park': 'Park',
  crossing: 'Street',
  townhouse: 'Doorstep',
  platform: 'Station',
  beach: 'Beach',
  'snow-street': 'Snow',
  'autumn-path': 'Autumn',
};
