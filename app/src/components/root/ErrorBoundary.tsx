import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/EmptyState';
import { Screen } from '../layout/Screen';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isCentered>
      <EmptyState
        icon="danger"
        tone="error"
        title={t('failures.crashTitle')}
        message={t('failures.crashMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces screens that fail to render. The store, and so the offline queue, keeps running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
