import type React from 'react';

export const StickerTray: React.FC = () => null;
