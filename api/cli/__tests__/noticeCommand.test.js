import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REGION_CODES } from '@baeumgil/core';
import { buildCenter, buildInstitution } from '@baeumgil/core/test';

import { publishDataset } from '../../datasets/publishDataset.js';
import { publishNotice } from '../../notices/publishNotice.js';
import { retractNotice } from '../../notices/retractNotice.js';
import { listNoticeEvents } from '../../repositories/noticeRepository.js';
import { setUpTestContext } from '../../test/createTestContext.js';
import { buildNoticeDraft } from '../../test/notices.js';

const NATIONWIDE_DRAFT = buildNoticeDraft({ regionCodes: REGION_CODES, title: '전국 안내' });

async function setUpNoticeCommand(testCase) {
  const context = await setUpTestContext(testCase);
  await publishDataset(context.pool, [buildCenter(), buildInstitution()]);
  return {
    ...context,
    runPublish: (...flags) => context.runOperator('notice', 'publish', '--title=안내', ...flags),
    async listNotices(eventType) {
      const events = await listNoticeEvents(context.pool, 0);
      return events.filter(({ type }) => type === eventType).map(({ notice }) => notice);
    },
  };
}

test('publish --region stores the notice and prints its id', async (testCase) => {
  const { runPublish, listNotices } = await setUpNoticeCommand(testCase);

  const { stdout } = await runPublish('--region=26', '--body=본문');

  const [{ id, region, title, body }] = await listNotices('publication');
  assert.deepEqual([region, title, body], ['26', '안내', '본문']);
  assert.match(stdout, new RegExp(`Published ${id}`));
});

test('publish --all-regions gives each region its own notice', async (testCase) => {
  const { runPublish, listNotices } = await setUpNoticeCommand(testCase);

  await runPublish('--all-regions', '--body=본문');

  const regionCodes = (await listNotices('publication')).map(({ region }) => region);
  assert.deepEqual(regionCodes, REGION_CODES);
});

test('publish --dry-run shows the resolved target and stores nothing', async (testCase) => {
  const { runPublish, listNotices } = await setUpNoticeCommand(testCase);

  const { stdout } = await runPublish('--center=e-0001', '--body=본문', '--dry-run');

  assert.equal(
    stdout,
    'Target: center e-0001  중부특수교육지원센터 (서울 종로구)\nTitle: 안내\nBody:\n본문\n\n' +
      'Dry run: nothing was published.\n',
  );
  assert.deepEqual(await listNotices('publication'), []);
});

test('publish --body-file reads a file with a BOM and CRLF', async (testCase) => {
  const { runPublish, listNotices, writeTemporaryFile } = await setUpNoticeCommand(testCase);
  const filePath = await writeTemporaryFile('body.txt', '\uFEFF첫째\r\n둘째\r\n');

  await runPublish('--region=11', '--body-file', filePath);

  assert.equal((await listNotices('publication'))[0].body, '첫째\n둘째');
});

for (const [flags, expectedError] of [
  ['--region=99 --body=본문', /Unknown region code "99"\. Valid codes: 11 서울/],
  ['--center=s-0001 --body=본문', /No published center has id "s-0001"/],
  ['--body=본문', /Pass one of --region, --all-regions or --center/],
  ['--region=11 --all-regions --body=본문', /cannot be used with/],
  ['--region=11 --region=26 --body=본문', /one target per command/],
  ['--region=11', /Pass one of --body or --body-file/],
  ['--region=11 --body-file=missing.txt', /Cannot read missing\.txt \(ENOENT\)/],
]) {
  test(`publish rejects ${flags}`, async (testCase) => {
    const { runPublish } = await setUpNoticeCommand(testCase);

    const { exitCode, stderr } = await runPublish(...flags.split(' '));

    assert.equal(exitCode, 1);
    assert.match(stderr, expectedError);
  });
}

test('retract with a publication id retracts every region', async (testCase) => {
  const { pool, runOperator, listNotices } = await setUpNoticeCommand(testCase);
  const { publicationId } = await publishNotice(pool, NATIONWIDE_DRAFT);

  await runOperator('notice', 'retract', publicationId);

  assert.equal((await listNotices('retraction')).length, 17);
});

test('retract with one region’s id retracts it alone and says what remains', async (testCase) => {
  const { pool, runOperator, listNotices } = await setUpNoticeCommand(testCase);
  const { publicationId, notices } = await publishNotice(pool, NATIONWIDE_DRAFT);

  const { stdout } = await runOperator('notice', 'retract', notices[0].id);

  assert.deepEqual(await listNotices('retraction'), [notices[0]]);
  assert.match(stdout, new RegExp(`16 other region.*notice retract ${publicationId}`));
});

for (const id of ['not-a-uuid', '00000000-0000-4000-8000-000000000000']) {
  test(`retract rejects the unknown id ${id}`, async (testCase) => {
    const { runOperator } = await setUpTestContext(testCase);

    const { stderr } = await runOperator('notice', 'retract', id);

    assert.equal(stderr, `error: No notice has id "${id}". See "notice list".\n`);
  });
}

test('list shows the newest publications, one entry each', async (testCase) => {
  const { pool, runOperator } = await setUpNoticeCommand(testCase);
  await publishNotice(pool, buildNoticeDraft(), { now: new Date('2026-05-01') });
  const latest = await publishNotice(pool, NATIONWIDE_DRAFT, { now: new Date('2026-05-02') });
  await retractNotice(pool, latest.notices[0].id);

  const { stdout } = await runOperator('notice', 'list', '--limit=1');

  assert.deepEqual(stdout.trimEnd().split('\n'), [
    `${latest.publicationId}  2026-05-02 09:00 KST  1 of 17 retracted  17 regions`,
    '  전국 안내',
    'Older notices exist; raise --limit to list them.',
  ]);
});
