import { useQueryStatus } from '../hooks/useQueryStatus.js';
import { ErrorState } from './ErrorState.js';
import { LastUpdated } from './LastUpdated.js';
import { Skeleton } from './Skeleton.js';

/**
 * Renders the loading, error and offline states of `query`, a query hook's result, and otherwise
 * `children(data)`. Null data is shown as not found. A section of a page passes `ErrorNotice` as
 * `errorView`, so that its error does not fill the screen.
 */
export const QueryView = ({
  query,
  skeleton = <Skeleton count={3} />,
  errorView: ErrorView = ErrorState,
  children,
}) => {
  const { status, error, staleSince } = useQueryStatus(query);

  if (status === 'loading') return skeleton;
  if (status === 'error') return <ErrorView error={error} onRetry={query.refetch} />;
  return (
    <>
      {children(query.currentData)}
      {staleSince && <LastUpdated instant={staleSince} />}
    </>
  );
};
