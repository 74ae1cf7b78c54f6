import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { AppError } from '../../common/errors';

const IDENTIFIER_PATTERN = /^[A-Za-z_$<?][A-Za-z_$.<>#? ]{0,79}\d{0,3}$/;
/** The SDK rewrites the bundle's location to this form. */
const BUNDLE_PATTERN = /^app:\/\/\/[\w.]+bundle$/;
/** Hermes messages that quote only identifiers of the source code. */
const ENGINE_MESSAGE_PATTERN =
  /^(Cannot (read|set) property '[A-Za-z]{1,40}' of (undefined|null)|undefined is not a function|Maximum call stack size exceeded)$/;

function keepIfMatching(text: string | undefined, pattern: RegExp): string | undefined {
  return text !== undefined && pattern.test(text) ? text : undefined;
}

function scrubFrames(frames: StackFrame[], message: string): StackFrame[] {
  // The SDK parses each later line of a message as a frame if it looks like one.
  const laterLines = message.split('\n').slice(1).join('\n');
  return frames
    .filter((frame) => !laterLines.includes(`${frame.function} `))
    .filter((frame) => BUNDLE_PATTERN.test(frame.filename ?? ''))
    .map((frame) => ({
      filename: frame.filename,
      function: keepIfMatching(frame.function, IDENTIFIER_PATTERN),
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type: keepIfMatching(type, IDENTIFIER_PATTERN) ?? 'Error',
    value: keepIfMatching(value, ENGINE_MESSAGE_PATTERN),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? [], value ?? '') },
  };
}

/** Rebuilds `event` from an allowlist. Any free text could hold an image, a file URI or body data. */
export function scrubEvent(event: ErrorEvent, originalException: unknown): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    tags: originalException instanceof AppError ? { errorCode: originalException.code } : {},
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
