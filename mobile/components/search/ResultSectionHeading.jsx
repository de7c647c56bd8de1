import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../common/SectionHeading.jsx';
import { Banner } from '../feedback/Banner.jsx';

export function ResultSectionHeading({ kind, section: { matchType, isUnconfirmed } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      {matchType !== 'name' && <SectionHeading>{t(`search.headings.${matchType}`)}</SectionHeading>}
      {isUnconfirmed && (
        <Banner
          icon="information-circle-outline"
          tone="secondary"
          message={t(`search.unconfirmed.${kind}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8 },
});
