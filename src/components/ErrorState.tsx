import type { ReactNode } from 'react';

import { describeError, type ErrorText } from '@/services/api/errorText';
import type { ServerSummary } from '@/services/api/types';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  error: unknown;
  /** The server that the failed request addressed, if any. */
  server?: ServerSummary;
  onRetry: () => void;
  /** Further actions, below "Try again". */
  children?: ReactNode;
}

export function ErrorState({ error, server, onRetry, children }: ErrorStateProps) {
  const text = describeError(error, server);

  return (
    <EmptyState icon={getErrorIcon(text)} title={text.title} message={text.message}>
      <Button label="Try again" onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}

export function getErrorIcon({ isConnectionError }: ErrorText): IconName {
  return isConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline';
}
