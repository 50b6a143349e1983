import {Component, type PropsWithChildren, type ReactNode} from 'react';

/** Reports an exception that a GLView throws while mounting, so that the screen can show its fallback. */
export class SceneErrorBoundary extends Component<PropsWithChildren<{onError: (error: unknown) => void}>> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
