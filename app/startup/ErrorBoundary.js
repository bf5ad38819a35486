import { Component } from 'react';

import { resetViewState } from '@/context/viewStore';

import { FatalErrorScreen } from './FatalErrorScreen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => {
    // The view state may have caused the error.
    resetViewState();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FatalErrorScreen errorType="render" onRetry={this.handleRetry} />;
  }
}
