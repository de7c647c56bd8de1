import { REGION_CODES, SEOUL_REGION_CODE } from '@baeumgil/core';

const DISCLAIMER = '※ 개발용 예시 공지예요. 실제 안내가 아니에요. (Sample notice, not a real one.)';

function createDraft({ title, paragraphs, ...fields }) {
  return { ...fields, title: `[예시] ${title}`, body: [...paragraphs, DISCLAIMER].join('\n\n') };
}

/** Returns fictional drafts for `publishNotice`, oldest first; one is addressed to `centerId`. */
export function createSampleNotices(centerId) {
  return [
    {
      regionCodes: REGION_CODES,
      ageDays: 12,
      title: '방학 중 돌봄 프로그램 참가자 모집',
      paragraphs: [
        '방학 동안 특수교육대상 학생을 위한 돌봄 프로그램을 운영해요.',
        '대상: 초·중·고등학교 과정 재학생\n시간: 평일 오전 9시부터 오후 3시까지\n비용: 무료',
      ],
    },
    {
      centerId,
      ageDays: 8,
      title: '보조공학기기 대여 신청을 받아요',
      paragraphs: [
        '의사소통 보조기기와 독서 확대기를 한 학기 동안 빌려드려요. 센터에 전화해 상담 날짜를 잡아 주세요.',
      ],
    },
    {
      regionCodes: [SEOUL_REGION_CODE],
      ageDays: 3,
      title: '초등학교 입학을 앞둔 보호자 설명회',
      paragraphs: [
        '특수학교와 특수학급의 하루 일과, 개별화교육계획, 통학 지원을 소개해요.',
        '수어 통역과 문자 통역을 제공하고, 자녀와 함께 오셔도 돼요.',
      ],
    },
    {
      regionCodes: REGION_CODES,
      ageDays: 0,
      title: '새 학년도 추가 배치 신청 안내',
      paragraphs: [
        '특수교육대상자 선정·배치를 신청하지 못한 가정을 위해 추가 신청을 받아요.',
        '준비할 서류\n1. 진단·평가 의뢰서\n2. 주민등록등본\n3. 진단서 또는 복지카드 사본(있는 경우)',
        '자세한 내용은 거주지 특수교육지원센터에 문의해 주세요.',
      ],
    },
  ].map(createDraft);
}
