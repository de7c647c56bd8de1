import { getInstitution } from '@baeumgil/core';
import { useTranslation } from 'react-i18next';

import { joinVisibleParts } from '../helpers/joinParts.js';
import { useFavorite } from './useFavorite.js';
import { useSearchIndex } from './useSearchIndex.js';

/** Returns the `name` and `tone` of a notice's source, and its `center` if the dataset lists one. */
export function useNoticeSource({ source, region, centerId }) {
  const { t } = useTranslation();
  const searchIndex = useSearchIndex();
  const { favorite } = useFavorite(centerId);
  const center = centerId ? getInstitution(searchIndex, centerId) : undefined;
  const regionCode = region ?? center?.region;
  const regionName = regionCode && t(`regions.${regionCode}`);
  if (source === 'region') return { name: regionName, tone: 'primary' };

  // Center names repeat across regions, so the region is part of the name.
  const centerName = center?.name ?? favorite?.name ?? t('kinds.center.name');
  return { name: joinVisibleParts([regionName, centerName]), tone: 'tertiary', center };
}
