import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText.jsx';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Footnote } from '../components/common/Footnote.jsx';
import { GuideStep } from '../components/guide/GuideStep.jsx';
import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

const STEPS = [
  { name: 'consultation', icon: 'chatbubbles' },
  { name: 'assessment', icon: 'clipboard' },
  { name: 'decision', icon: 'business' },
  { name: 'placement', icon: 'school' },
  { name: 'appeal', icon: 'hand-left' },
];

export function GuideScreen() {
  const { t } = useTranslation();
  const { openView } = useViewNavigation();
  const footer = (
    <Button
      title={t('guide.findCenter')}
      icon="location"
      onPress={() => openView('districtCenter')}
    />
  );

  return (
    <ScrollScreen footer={footer} title={t('guide.title')}>
      <AppText color="textSecondary">{t('guide.introduction')}</AppText>
      <Card style={styles.steps}>
        {STEPS.map(({ name, icon }, index) => (
          <GuideStep
            key={name}
            icon={icon}
            title={`${index + 1}. ${t(`guide.steps.${name}.title`)}`}
            description={t(`guide.steps.${name}.description`)}
            isLast={index === STEPS.length - 1}
          />
        ))}
      </Card>
      <Footnote>{t('guide.disclaimer')}</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  steps: { padding: 16 },
});
