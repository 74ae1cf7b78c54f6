import React from 'react';

export const billingRoutes = <></>;
