import { OfflineNotice } from './OfflineNotice';
import { hasDisplayableData, QueryFallback } from './QueryFallback';

/**
 * Renders every state of one query.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {'cards' | 'rows' | 'detail' | import('react').ReactNode} [props.skeleton]
 * @param {boolean} [props.isCompact] For a section of a screen: smaller states, no offline mark.
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton = 'detail', isCompact = false, children }) {
  if (!hasDisplayableData(query)) {
    return <QueryFallback query={query} skeleton={skeleton} isCompact={isCompact} />;
  }
  return (
    <>
      {!isCompact && <OfflineNotice query={query} />}
      {children(query.data)}
    </>
  );
}
