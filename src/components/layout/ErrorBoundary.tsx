import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Translation>
        {t => (
          <EmptyState
            icon={CircleAlert}
            tone="danger"
            title={t('states.crashed')}
            message={t('states.crashedMessage')}
            action={{ label: t('common.retry'), onPress: () => this.setState({ hasError: false }) }}
          />
        )}
      </Translation>
    );
  }
}
