import type React from 'react';

export const SocialBackground: React.FC = () => null;
