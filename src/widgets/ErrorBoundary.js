import { Component } from 'react';

import { CrashMessage } from './CrashMessage.js';

/** Reports a render error to `crashReporter` and offers a retry. React requires a class for this. */
export class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasError: false };
  }

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    const { crashReporter } = this.props;
    crashReporter.reportError(error);
  }

  render() {
    const { children } = this.props;
    const { hasError } = this.state;
    return hasError ? (
      <CrashMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
