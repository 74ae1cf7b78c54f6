import React from 'react';

export const addItemRoutes = <></>;
