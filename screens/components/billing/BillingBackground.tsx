import type React from 'react';

export const BillingBackground: React.FC = () => null;
