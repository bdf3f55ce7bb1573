import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  const { logger } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={error => logger.logError('Rendering a screen failed', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bandage-outline"
      title={t('common.crash.title')}
      description={t('common.crash.description')}
    >
      <Button label={t('common.retry')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
