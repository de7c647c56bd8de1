import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText.jsx';
import { Footnote } from '../components/common/Footnote.jsx';
import { ListRow } from '../components/common/ListRow.jsx';
import { RowGroup } from '../components/common/RowGroup.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { SettingRow } from '../components/settings/SettingRow.jsx';
import { LICENSES } from '../constants/licenses.js';
import { useServices } from '../context/ServicesContext.js';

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
      <SectionHeading>{t('about.licensesHeading')}</SectionHeading>
      <RowGroup>
        {LICENSES.map(({ name, works }) => (
          <ListRow key={name} title={name} titleVariant="body" subtitle={works.join(', ')} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
