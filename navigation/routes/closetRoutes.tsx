import React from 'react';

export const closetRoutes = <></>;
