export type LegalPageName = 'terms' | 'privacy';

export type AccountRouteParams = {
  Settings: undefined;
  Profile: undefined;
  Help: undefined;
  Legal: { page: LegalPageName };
  ExportData: undefined;
  RestoreBackup: undefined;
  DeleteAccount: undefined;
};
