import { findHighlightRanges } from '@baeumgil/core';
import { Fragment } from 'react';

import { AppText } from '../common/AppText.jsx';

export function HighlightedName({ name, query, style }) {
  const ranges = findHighlightRanges(name, query);
  return (
    <AppText variant="headline" style={style}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {name.slice(ranges[index - 1]?.end ?? 0, start)}
          <AppText variant="headline" weight="bold" color="primary">
            {name.slice(start, end)}
          </AppText>
        </Fragment>
      ))}
      {name.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}
