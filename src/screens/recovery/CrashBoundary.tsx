// Catches a render error in any screen, and still lets the learner export.
import { Component, useState, type ReactElement, type ReactNode } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useMessages } from '../../i18n/useMessages';
import { ExportSheet } from '../backup/ExportSheet';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { recovery, backup } = useMessages();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <ScreenLayout title="Zilu">
      <EmptyState icon="warning" title={recovery.crashTitle} message={recovery.crashMessage}>
        <ActionButton label={recovery.tryAgain} onPress={onRetry} />
        <ActionButton
          label={backup.export}
          appearance="neutral"
          onPress={() => setIsExporting(true)}
        />
      </EmptyState>
      {isExporting && <ExportSheet onClosed={() => setIsExporting(false)} />}
    </ScreenLayout>
  );
}

interface CrashState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
