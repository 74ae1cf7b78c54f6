import { z } from 'zod';
import { defineCallable, emptyObjectSchema } from './defineCallable';

/** The HTTP function that is the registered redirect URI at Apple and Google. */
export const SIGN_IN_RELAY_NAME = 'relaySignIn';
/** The only URL to which the relay redirects. */
export const SIGN_IN_RETURN_URL = 'pixdrobe://sign-in';

const parameterSchema = z.string().min(1).max(2048);

/** An OAuth authorization code and the redirect URI for which it was issued. */
const authorizationSchema = z.object({ code: parameterSchema, redirectUri: parameterSchema });
export type AppleAuthorization = z.infer<typeof authorizationSchema>;

/** Needs no sign-in. Google issues the ID token only to the holder of the PKCE verifier. */
export const exchangeGoogleCodeCallable = defineCallable(
  'exchangeGoogleCode',
  authorizationSchema.extend({ codeVerifier: parameterSchema }),
  z.object({ idToken: z.string() }),
);
export type GoogleCodeExchange = z.infer<typeof exchangeGoogleCodeCallable.requestSchema>;

export const exportAccountDataCallable = defineCallable(
  'exportAccountData',
  emptyObjectSchema,
  z.record(z.string(), z.unknown()),
);

/** `requestId` is a random secret of the phone that asks for a deletion. */
const deletionRequestSchema = z.object({ requestId: z.uuid() });

/** Needs a sign-in within the last five minutes, unless it continues an earlier call. */
export const deleteAccountCallable = defineCallable(
  'deleteAccount',
  deletionRequestSchema.extend({ appleAuthorization: authorizationSchema.optional() }),
  emptyObjectSchema,
);

/** Needs no sign-in, since a deleted user cannot renew an ID token. */
export const checkAccountDeletionCallable = defineCallable(
  'checkAccountDeletion',
  deletionRequestSchema,
  z.object({ isDeleted: z.boolean() }),
);
