import { useDistanceText } from '../../hooks/useDistanceText.js';
import { AppText } from '../common/AppText.jsx';

/** The distance to `institution`, when it is known, followed by `addressText`. */
export function LocationLine({ institution, addressText }) {
  const distanceText = useDistanceText(institution);
  return (
    <AppText variant="subtitle" color="textSecondary">
      {distanceText && (
        <>
          <AppText variant="subtitle" weight="bold" color="secondary">
            {distanceText}
          </AppText>
          {' · '}
        </>
      )}
      {addressText}
    </AppText>
  );
}
