import React from 'react';

export const stickerRoutes = <></>;
