import type {PropsWithChildren} from 'react';
import {
  ErrorBoundary as BaseErrorBoundary,
  type FallbackProps,
} from 'react-error-boundary';

import {useServices} from '../../context/ServicesProvider';
import {RecoveryScreen} from './RecoveryScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Whether the SOS sheet is mounted outside this boundary, and so survives the error. */
  isSosAvailable?: boolean;
}

/** Records a render error of its children, and replaces them with the recovery screen. */
export const ErrorBoundary = ({
  isSosAvailable = false,
  children,
}: ErrorBoundaryProps) => {
  const {crashReporter} = useServices();
  const renderFallback = ({resetErrorBoundary}: FallbackProps) => (
    <RecoveryScreen
      isSosAvailable={isSosAvailable}
      onRetry={() => resetErrorBoundary()}
    />
  );

  return (
    <BaseErrorBoundary
      fallbackRender={renderFallback}
      onError={error => crashReporter.recordError(error)}>
      {children}
    </BaseErrorBoundary>
  );
};
