import type React from 'react';
import type { ColorScheme } from '../constants/theme';
import type { DeviceCredential, DeviceSignInProvider } from './AuthService';

export interface SignInButtonProps {
  colorScheme: ColorScheme;
  height: number;
  onPress: () => void;
}

/** The phone's own sign-in option. */
export interface DeviceSignIn {
  provider: DeviceSignInProvider;
  /** Set when the provider prescribes its own button. */
  Button?: React.FC<SignInButtonProps>;
  /** Resolves to null when the user cancels. Rejects with 'signInRefused'. */
  requestCredential(): Promise<DeviceCredential | null>;
}

/** Access to archives, which are outside the document directory. */
export interface ArchiveFiles {
  /** Resolves to fewer than `byteCount` bytes only at the end of the file. */
  readRange(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's own copy of a picked file. */
  deletePickedCopy(uri: string): Promise<void>;
  /** Deletes the files of `FileStore.openTemporaryWriter`. */
  deleteExports(): Promise<void>;
  /** Deletes the copies that the camera, the pickers and the image processor leave in the cache. */
  deleteCachedMedia(): Promise<void>;
}

export interface AppInfo {
  version: string;
  contactEmail: string;
}

export interface AccountServices {
  appInfo: AppInfo;
  archiveFiles: ArchiveFiles;
  deviceSignIn: DeviceSignIn;
  /** Themes the keyboard and the system's pickers. Null follows the phone's setting. */
  setNativeColorScheme: (colorScheme: ColorScheme | null) => void;
}
