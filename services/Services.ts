import type { AccountServices } from './AccountServices';
import type { AuthService } from './AuthService';
import type { BillingServices } from './BillingServices';
import type { Camera } from './Camera';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { EmailAddressService } from './EmailAddressService';
import type { FileStore } from './FileStore';
import type { FunctionCaller } from './FunctionCaller';
import type { Gallery } from './Gallery';
import type { Haptics } from './Haptics';
import type { ImageProcessor } from './ImageProcessor';
import type { KeyValueStore } from './KeyValueStore';
import type { Permissions } from './Permissions';
import type { RefreshTokenService } from './RefreshTokenService';
import type { Region } from './Region';
import type { Reminders } from './Reminders';
import type { Sharing } from './Sharing';
import type { SocialServices } from './SocialServices';
import type { Video } from './Video';

export interface DeviceServices {
  camera: Camera;
  connectivity: Connectivity;
  fileStore: FileStore;
  gallery: Gallery;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  permissions: Permissions;
  region: Region;
  reminders: Reminders;
  sharing: Sharing;
  video: Video;
  /** Returns a random UUID. */
  createId: () => string;
}

export interface ServerServices {
  auth: AuthService;
  database: Database;
  emailAddress: EmailAddressService;
  functions: FunctionCaller;
  refreshTokens: RefreshTokenService;
}

/** Everything that an entry point hands to `App`. */
export interface Services
  extends DeviceServices, ServerServices, AccountServices, BillingServices, SocialServices {
  /** Records an unexpected error for the developers. */
  reportError: (error: unknown) => void;
}
