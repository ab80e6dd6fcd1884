import { Component } from 'react';

/** Shows `fallback` when the map throws, so that the page around it stays usable. */
export class MapBoundary extends Component {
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
    const { children, fallback } = this.props;
    const { hasError } = this.state;
    return hasError ? fallback : children;
  }
}
