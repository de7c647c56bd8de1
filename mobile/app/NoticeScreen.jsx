import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText.jsx';
import { Card } from '../components/common/Card.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { Tag } from '../components/common/Tag.jsx';
import { WrappingRow } from '../components/common/WrappingRow.jsx';
import { StateMessage } from '../components/feedback/StateMessage.jsx';
import { CallableRow } from '../components/institution/CallableRow.jsx';
import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { useAppStore } from '../context/StoresContext.js';
import { formatDate } from '../helpers/dateText.js';
import { useNoticeSource } from '../hooks/useNoticeSource.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

function NoticeContent({ notice }) {
  const { t, i18n } = useTranslation();
  const source = useNoticeSource(notice);
  const markNoticeRead = useAppStore('notices', (store) => store.markNoticeRead);

  useEffect(() => {
    markNoticeRead(notice.id);
  }, [notice.id, markNoticeRead]);

  return (
    <>
      <Card style={styles.article}>
        <WrappingRow>
          <Tag text={source.name} tone={source.tone} />
        </WrappingRow>
        <AppText selectable role="heading" variant="title">
          {notice.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(i18n, notice.sentAt, 'dateAndTime')}
        </AppText>
        <AppText selectable style={styles.body}>
          {notice.body}
        </AppText>
      </Card>
      {source.center && (
        <>
          <SectionHeading>{t('notices.sender')}</SectionHeading>
          <Card>
            <CallableRow institution={source.center} />
          </Card>
        </>
      )}
    </>
  );
}

export function NoticeScreen({ noticeId }) {
  const { t } = useTranslation();
  const { closeView } = useViewNavigation();
  const notice = useAppStore('notices', ({ notices }) => notices.find(({ id }) => id === noticeId));

  return (
    <ScrollScreen title={t('notices.detailTitle')}>
      {notice ? (
        <NoticeContent notice={notice} />
      ) : (
        <StateMessage
          icon="document-text"
          badgeIcon="close"
          title={t('notices.missingTitle')}
          description={t('notices.missingHint')}
          action={{ title: t('common.close'), onPress: closeView }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  article: { gap: 8, padding: 20 },
  body: { marginTop: 8, lineHeight: 26 },
});
