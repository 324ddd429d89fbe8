import { Component, type ErrorInfo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { i18n } from '../i18n';
import { createStyles } from '../theme';
import { createLogger } from '../utils/logger';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const logger = createLogger('render');

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Adds a Back button, for a boundary around one screen. */
  onBack?: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    logger.error('A component threw while rendering', error, componentStack);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashNotice onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}

function CrashNotice({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="construct-outline"
        tint="coral"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{ label: i18n.t('actions.retry'), onPress: onRetry }}
      >
        {onBack && (
          <Button variant="ghost" label={i18n.t('actions.back')} onPress={() => onBack()} />
        )}
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.canvas },
}));
