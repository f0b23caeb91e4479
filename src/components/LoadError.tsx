import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface LoadErrorProps {
  /** Completes "Couldn’t load …", such as "this folder". */
  subject: string;
  isOffline?: boolean;
  onRetry(): void;
}

export function LoadError({ subject, isOffline, onRetry }: LoadErrorProps) {
  const title = `Couldn’t load ${subject}`;
  useAnnouncement(title);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'error'}
      title={title}
      message={
        isOffline
          ? 'You’re offline. Try again when you’re connected.'
          : 'Something went wrong on our side. Your work is safe.'
      }
    >
      <Button
        label="Try again"
        icon="refresh"
        variant="outline"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
