import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRecentDate } from '../../helpers/dateText.js';
import { joinSpokenParts } from '../../helpers/joinParts.js';
import { useNoticeSource } from '../../hooks/useNoticeSource.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { Tag } from '../common/Tag.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { UnreadDot } from './UnreadDot.jsx';

export function NoticeRow({ notice }) {
  const { t, i18n } = useTranslation();
  const { openView } = useViewNavigation();
  const source = useNoticeSource(notice);
  const dateText = formatRecentDate(i18n, notice.sentAt);

  return (
    <Card>
      <Touchable
        label={joinSpokenParts([
          notice.title,
          source.name,
          dateText,
          !notice.read && t('notices.unread'),
        ])}
        onPress={() => openView('notice', { noticeId: notice.id })}
        style={styles.row}
      >
        <WrappingRow style={styles.sourceRow}>
          <Tag text={source.name} tone={source.tone} />
          <WrappingRow>
            <AppText variant="caption" color="textSecondary">
              {dateText}
            </AppText>
            {!notice.read && <UnreadDot />}
          </WrappingRow>
        </WrappingRow>
        <AppText variant="headline" weight={notice.read ? 'regular' : 'bold'} numberOfLines={3}>
          {notice.title}
        </AppText>
        <AppText variant="subtitle" color="textSecondary" numberOfLines={2}>
          {notice.body.replace(/\s+/g, ' ')}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, padding: 16 },
  sourceRow: { justifyContent: 'space-between', rowGap: 4, marginBottom: 4 },
});
