import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import licenses from '../assets/licenses.json' with { type: 'json' };
import { AppText } from '../components/common/AppText.jsx';
import { Card } from '../components/common/Card.jsx';
import { Footnote } from '../components/common/Footnote.jsx';
import { Icon } from '../components/common/Icon.jsx';
import { ListRow } from '../components/common/ListRow.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { SCROLL_CONTENT_STYLE } from '../constants/layout.js';

function LicenseRow({ name, license, text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const expansionProps = text && {
    'aria-expanded': isExpanded,
    trailing: <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="outline" />,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Card>
      <ListRow title={name} titleVariant="body" subtitle={license} {...expansionProps} />
      {isExpanded && (
        <AppText selectable variant="caption" color="textSecondary" style={styles.text}>
          {text}
        </AppText>
      )}
    </Card>
  );
}

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} />
      <FlatList
        data={licenses}
        renderItem={({ item }) => <LicenseRow {...item} />}
        ListHeaderComponent={<Footnote>{t('licenses.introduction')}</Footnote>}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 16, paddingBottom: 16 },
});
