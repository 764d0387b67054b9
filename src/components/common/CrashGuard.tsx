import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { t } from '@domain/text';
import { Stack } from './Layout';
import { StateMessage } from './StateMessage';

export type CrashGuardProps = {
  /** Resolves to true when the cause may be gone, so that it is worth trying again unasked. */
  onCrash(error: unknown): Promise<boolean>;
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

  async componentDidCatch(error: unknown): Promise<void> {
    if (await this.props.onCrash(error)) this.tryAgain();
  }

  tryAgain = (): void => this.setState({ crashed: false });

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
            onPress: this.tryAgain,
          }}
        />
      </Stack>
    );
  }
}
