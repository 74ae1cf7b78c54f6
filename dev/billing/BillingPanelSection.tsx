import type React from 'react';
import type { PanelSectionProps } from '../panel/PanelSection';

export const BillingPanelSection: React.FC<PanelSectionProps> = () => null;
