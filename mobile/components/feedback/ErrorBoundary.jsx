import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../navigation/Screen.jsx';
import { FullScreenState } from './FullScreenState.jsx';

function RenderErrorState({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <FullScreenState
        icon="construct"
        badgeIcon="alert"
        title={t('renderError.title')}
        description={t('renderError.description')}
        action={{ title: t('renderError.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </Screen>
  );
}

/** Replaces a tree that failed to render with a message; its button calls `onReset` and remounts. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  remountChildren = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (this.state.hasError) return <RenderErrorState onRestart={this.remountChildren} />;
    return this.props.children;
  }
}
