export interface EmailStatus {
  email: string | null;
  isVerified: boolean;
  hasPassword: boolean;
}

/** The signed-in user's address. Every method needs a connection and rejects with an `AppError`. */
export interface EmailAddressService {
  fetchStatus(): Promise<EmailStatus>;
  sendVerification(): Promise<void>;
  /** Sends a link to `newEmail`, which replaces the address once opened. Needs a recent sign-in. */
  requestChange(newEmail: string): Promise<void>;
}
