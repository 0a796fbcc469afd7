import type { ReactNode } from 'react';

import { describeError } from '@/services/api/errorText';
import type { ServerSummary } from '@/services/api/types';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** The server that the failed request addressed, if any. */
  server?: ServerSummary;
  onRetry: () => void;
  /** Further actions, below "Try again". */
  children?: ReactNode;
}

export function ErrorState({ error, server, onRetry, children }: ErrorStateProps) {
  const { title, message, isConnectionError } = describeError(error, server);

  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={message}
    >
      <Button label="Try again" onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
