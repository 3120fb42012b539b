import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import pick from 'lodash/pick';

const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const ERROR_CLASS = /^\w*Error$/;

/** A stack begins with the error's message, and a line of that can be misread as a frame. */
function allowedFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter(({ filename = '', colno }) => BUNDLE.test(filename) && colno !== undefined)
    .map((frame) => ({
      ...pick(frame, 'filename', 'lineno', 'colno', 'in_app'),
      function: message.includes(frame.function ?? '') ? undefined : frame.function,
    }));
}

/** The message is left out: it may quote whatever was being handled. */
function allowedException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: { frames: allowedFrames(stacktrace?.frames ?? [], value) },
  };
}

/** Builds the report afresh from the parts that cannot hold a client's details. */
export function allowedParts(event: ErrorEvent): ErrorEvent {
  const report: ErrorEvent = {
    type: undefined,
    ...pick(event, 'event_id', 'timestamp', 'level', 'platform', 'sdk'),
    ...pick(event, 'release', 'dist', 'environment', 'debug_meta'),
    contexts: {
      os: pick(event.contexts?.os, 'name', 'version'),
      device: pick(event.contexts?.device, 'family', 'model'),
    },
  };
  const call = event.tags?.call;
  if (typeof call === 'string') return { ...report, message: call, fingerprint: [call] };
  return { ...report, exception: { values: event.exception?.values?.map(allowedException) } };
}
