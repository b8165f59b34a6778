import { Component } from 'react';
import RecoveryView from './RecoveryView';

export default class RenderErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasFailed: false };
  }

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children } = this.props;
    const { hasFailed } = this.state;
    if (!hasFailed) return children;
    return <RecoveryView onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
