import { Component, type PropsWithChildren } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

interface Props extends PropsWithChildren {
  /** Of the screen inside. Where there is none to go back to, the way out is to draw it again. */
  navigation?: { canGoBack(): boolean; goBack(): void };
}

/** Keeps a fault in drawing to its own screen. The outbox lives outside React, and carries on. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    const { children, navigation } = this.props;
    if (!this.state.hasCrashed) return children;
    const canGoBack = navigation?.canGoBack();
    const recover = () => {
      if (canGoBack) navigation?.goBack();
      this.setState({ hasCrashed: false });
    };
    return (
      <EmptyState
        icon="warning-outline"
        title={t('start.crashTitle')}
        message={t('start.crashMessage')}
        action={{ label: t(canGoBack ? 'start.goBack' : 'common.retry'), onPress: recover }}
      />
    );
  }
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children, navigation }: Props) => (
  <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
);
