import { test } from './fixtures.js';
import { CENTER_NAME, FAVORITES, findInstitution } from './scenario.js';

const SENTENCE = '추가 배치를 원하는 보호자는 거주지 지원센터에 서류를 제출해 주세요. ';
const LONG_TITLE = SENTENCE.repeat(3).slice(0, 80);
const CENTER_TITLE = '겨울방학 가족 프로그램 참가 신청';
const NOTICES = [
  { target: ['--region', '11'], title: LONG_TITLE, body: SENTENCE.repeat(60).slice(0, 2000) },
  {
    target: ['--center', findInstitution(CENTER_NAME).id],
    title: CENTER_TITLE,
    body: '보호자와 형제자매가 함께하는 체험 활동이에요.\n\n대상: 초등학생과 가족\n신청: 센터로 전화',
  },
  { target: ['--region', '11'], title: '새 학년 추가 배치 신청 안내', body: SENTENCE },
];

test('no notices', async ({ app, launchApp, captureState }) => {
  await launchApp();
  await app.tapControl(app.t('notices.title'));
  await captureState('notices-empty');
  await app.goBack();
  await captureState('home-without-region');
  await app.tapControl(app.t('home.pickRegion'));
  await captureState('home-region-picker');
});

test('notices', async ({ app, runOperator, launchApp, captureState }) => {
  for (const { target, title, body } of NOTICES) {
    await runOperator(['notice', 'publish', ...target, '--title', title, '--body', body]);
  }
  await launchApp({
    settings: { homeRegion: '11', centerAlertsEnabled: true },
    favorites: { favorites: FAVORITES },
  });
  const noticesButton = app.getControl(app.t('notices.titleWithUnreadCount', { count: 3 }));
  await noticesButton.waitFor();
  await captureState('home');
  await noticesButton.tap();
  await app.tapControl(LONG_TITLE.trim());
  await captureState('notice-long');
  await app.goBack();
  await captureState('notices');
  await app.tapControl(CENTER_TITLE);
  await captureState('notice-center');
});

test('retracted notice', async ({ app, page, runOperator, launchApp, captureState }) => {
  const { target, title, body } = NOTICES.at(-1);
  const output = await runOperator([
    'notice',
    'publish',
    ...target,
    '--title',
    title,
    '--body',
    body,
  ]);
  await launchApp({ settings: { homeRegion: '11', pushNoticesEnabled: true } });
  await app.tapControl(app.t('notices.titleWithUnreadCount', { count: 1 }));
  await app.tapControl(title);
  await runOperator(['notice', 'retract', output.match(/Published (\S+)/)[1]]);
  await page.getByText(app.t('notices.missingTitle')).waitFor();
  await captureState('notice-retracted');
});
