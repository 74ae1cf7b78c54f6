export type AccountRouteParams = {
  Settings: undefined;
  Legal: { page: 'terms' | 'privacy' };
};
