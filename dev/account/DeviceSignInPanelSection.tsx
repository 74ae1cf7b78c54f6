import type React from 'react';
import type { PanelSectionProps } from '../panel/PanelSection';

export const DeviceSignInPanelSection: React.FC<PanelSectionProps> = () => null;
