import type React from 'react';
import type { PanelSectionProps } from '../panel/PanelSection';

export const SocialPanelSection: React.FC<PanelSectionProps> = () => null;
