import type { ErrorEvent } from '@sentry/react-native';
import { scrubMessage } from '@social-commerce/domain/privacy/scrub';

const URL_QUERY = /\?[^\s"')]*=[^\s"')]*/g;

function scrubText(text: string | undefined): string | undefined {
  return text && scrubMessage(text);
}

/** Leaves what broke and on what kind of device, and nothing about who was using it. */
export function scrubCrash(event: ErrorEvent): ErrorEvent {
  const { os, device, app } = event.contexts ?? {};
  return {
    ...event,
    user: undefined,
    request: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    server_name: undefined,
    transaction: undefined,
    message: scrubText(event.message),
    contexts: { os, device: { model: device?.model }, app: { app_version: app?.app_version } },
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
        stacktrace: exception.stacktrace && {
          frames: exception.stacktrace.frames?.map((frame) => ({
            ...frame,
            filename: frame.filename?.replace(URL_QUERY, ''),
            abs_path: undefined,
            vars: undefined,
          })),
        },
      })),
    },
  };
}
