import React from 'react';

export const accountRoutes = <></>;
