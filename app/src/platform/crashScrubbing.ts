import type { ErrorEvent } from '@sentry/react-native';

const URL_QUERY = /\?[^\s"')]*=[^\s"')]*/g;
const EMAIL = /[^\s@"'(]+@[^\s@"')]+\.\w+/g;
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

function scrubText(text: string | undefined): string | undefined {
  return text?.replace(URL_QUERY, '').replace(EMAIL, '[e-mail]').replace(ID, '[id]');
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
