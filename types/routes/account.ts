export type AccountRouteParams = {
  Settings: undefined;
};
