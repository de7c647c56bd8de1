import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { diagnoseEmptyResults } from '../../helpers/diagnoseEmptyResults.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useSearchIndex } from '../../hooks/useSearchIndex.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { StateMessage } from '../feedback/StateMessage.jsx';

// Below this window height, the illustration pushes the action off the screen.
const MIN_ILLUSTRATED_HEIGHT = 660;

/** Says why the search lists nothing, and offers the fix. */
export function EmptyResults({ kind, query, filters, hasUnfilteredMatch, onClearFilters }) {
  const { t } = useTranslation();
  const { openView } = useViewNavigation();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const searchIndex = useSearchIndex();
  const { cause, otherKind, matchCount } = useMemo(
    () => diagnoseEmptyResults(searchIndex, { kind, query, filters, hasUnfilteredMatch }),
    [searchIndex, kind, query, filters, hasUnfilteredMatch],
  );

  const { icon, onPress } = {
    undesignatedType: { icon: 'school', onPress: () => openView('districtCenter') },
    filters: { icon: 'funnel', onPress: onClearFilters },
    otherKind: {
      icon: 'swap-horizontal',
      onPress: () => openView('search', { kind: otherKind, initialQuery: query }),
    },
    query: { icon: 'search', onPress: () => openView('nearby', { kind, filters }) },
  }[cause];
  const values = { count: matchCount, kindTitle: t(`kinds.${otherKind ?? kind}.title`) };

  return (
    <StateMessage
      icon={icon}
      badgeIcon="help"
      isCompact={isKeyboardVisible || height < MIN_ILLUSTRATED_HEIGHT}
      title={t(`emptyResults.${cause}.title`, values)}
      description={t(`emptyResults.${cause}.description`, values)}
      action={{ title: t(`emptyResults.${cause}.action`, values), onPress }}
    />
  );
}
