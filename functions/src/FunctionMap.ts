import type { HttpsFunction } from 'firebase-functions/https';

/** Callable, HTTP and scheduled Cloud Functions by their deployed names. */
export type FunctionMap = Record<string, HttpsFunction>;
