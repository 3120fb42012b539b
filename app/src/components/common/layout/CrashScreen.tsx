import { Component } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLook } from '../../../theme';
import { layout } from './layout';
import { LoadFailed } from './states';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useLook();
  return (
    <View style={[layout.fill, { backgroundColor: palette.background }]}>
      <LoadFailed
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        onRetry={onRetry}
      />
    </View>
  );
}

interface Props {
  onError: (error: Error) => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
