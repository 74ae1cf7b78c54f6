import React from 'react';

export const dressUpRoutes = <></>;
