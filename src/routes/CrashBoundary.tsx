import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { Danger, Refresh } from '../components/icons';
import type { CrashReporter } from '../platform/types';
import { makeStyles } from '../theme/makeStyles';
import { spacing } from '../theme/metrics';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={Danger}
        title="Something went wrong"
        message="Tickbook couldn’t show that screen. The changes you saved are safe."
        action={{ label: 'Start again', icon: Refresh, onPress: onRestart }}
      />
    </View>
  );
}

/** Reports a render error as a crash and offers a restart. The store and its queue keep running. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportCrash(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
}));
