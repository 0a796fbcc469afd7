import { getErrorCode } from './errors';
import type { ServerSummary } from './types';

export interface ErrorText {
  title: string;
  message: string;
  isConnectionError?: boolean;
}

export function describeUnreachableServer({ name, owned }: ServerSummary): ErrorText {
  return {
    title: 'Server unreachable',
    message: owned
      ? `Check that ${name} is switched on, Plex is running and Remote Access is turned on.`
      : `Ask the owner of ${name} to check that it’s switched on and connected.`,
    isConnectionError: true,
  };
}

export function describeError(error: unknown, server?: ServerSummary): ErrorText {
  const code = getErrorCode(error);
  if (code === 'server_unreachable' && server) {
    return describeUnreachableServer(server);
  }
  switch (code) {
    case 'network_error':
      return {
        title: 'No connection',
        message: 'Check your Wi-Fi or cellular data, then try again.',
        isConnectionError: true,
      };
    case 'timeout':
    case 'upstream_timeout':
      return {
        title: 'This is taking too long',
        message: 'Plex may be busy. Try again in a moment.',
      };
    case 'forbidden':
    case 'not_found':
      return {
        title: 'No longer available',
        message: 'It was removed from Plex, or it’s no longer shared with you.',
      };
    default:
      return {
        title: 'Something went wrong',
        message: 'Safelight couldn’t load this. Try again in a moment.',
      };
  }
}
