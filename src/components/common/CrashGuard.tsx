import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { t } from '@domain/text';
import { Stack } from './Layout';
import { StateMessage } from './StateMessage';

export type CrashGuardProps = {
  onCrash(error: unknown): void;
  children: ReactNode;
};

export class CrashGuard extends Component<
  CrashGuardProps,
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Stack grow justify="center">
        <StateMessage
          icon={CircleAlert}
          tone="red"
          title={t('common.crashed.title')}
          hint={t('common.crashed.hint')}
          action={{
            label: t('common.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Stack>
    );
  }
}
