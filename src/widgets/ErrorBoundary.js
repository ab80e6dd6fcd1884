import { Component } from 'react';

/**
 * Reports a render error to `crashReporter`, and shows `renderFallback(retry)` instead of its
 * children. React requires a class for this.
 */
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
    const { children, renderFallback } = this.props;
    const { hasError } = this.state;
    return hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
