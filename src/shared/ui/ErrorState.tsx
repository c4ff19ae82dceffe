import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({title = "We couldn't load this", message, onRetry}: ErrorStateProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
