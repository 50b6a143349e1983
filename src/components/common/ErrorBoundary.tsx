import {Component, useEffect, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useTheme} from '@providers/ThemeProvider';
import {useAppDispatch} from '@store/hooks';
import {flushWrites} from '@store/persistenceActions';
import {EmptyState} from './EmptyState';

/** Recovers from a render error by remounting `children`. The store is above it and keeps its state. */
export class ErrorBoundary extends Component<PropsWithChildren, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRestart={() => this.setState({hasError: false})} />;
  }
}

function ErrorFallback({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(flushWrites());
  }, [dispatch]);

  return (
    <SafeAreaView style={{flex: 1, backgroundColor: colors.page}}>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </SafeAreaView>
  );
}
