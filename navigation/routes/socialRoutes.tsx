import React from 'react';

export const socialRoutes = <></>;
