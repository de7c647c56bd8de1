import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText.jsx';
import { Chevron } from '../components/common/Chevron.jsx';
import { Footnote } from '../components/common/Footnote.jsx';
import { RowGroup } from '../components/common/RowGroup.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { SettingRow } from '../components/settings/SettingRow.jsx';
import { useServices } from '../context/ServicesContext.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

const PRIVACY_ICONS = {
  kept: 'phone-portrait-outline',
  sent: 'paper-plane-outline',
  backup: 'cloud-done-outline',
};
const SOURCE_ICONS = {
  schools: 'school-outline',
  kindergartens: 'happy-outline',
  specialEducation: 'heart-outline',
  map: 'map-outline',
};

export function AboutScreen() {
  const { t } = useTranslation();
  const { mapAttribution } = useServices();
  const { openView } = useViewNavigation();

  const renderTopics = (iconsByTopic) =>
    Object.entries(iconsByTopic).map(([topic, icon]) => (
      <SettingRow
        key={topic}
        icon={icon}
        title={t(`about.${topic}.title`)}
        subtitle={t(`about.${topic}.description`, { mapAttribution })}
      />
    ));

  return (
    <ScrollScreen title={t('about.title')}>
      <AppText color="textSecondary">{t('about.introduction')}</AppText>
      <SectionHeading>{t('about.privacyHeading')}</SectionHeading>
      <RowGroup>{renderTopics(PRIVACY_ICONS)}</RowGroup>
      <SectionHeading>{t('about.sourcesHeading')}</SectionHeading>
      <RowGroup>{renderTopics(SOURCE_ICONS)}</RowGroup>
      <Footnote>{t('about.accuracyHint')}</Footnote>
      <RowGroup>
        <SettingRow
          icon="document-text-outline"
          title={t('licenses.title')}
          trailing={<Chevron />}
          onPress={() => openView('licenses')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
