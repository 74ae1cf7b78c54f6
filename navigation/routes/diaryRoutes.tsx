import React from 'react';

export const diaryRoutes = <></>;
