import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSearchIndex, searchInstitutions } from '../index.js';
import { buildClass, buildInstitution } from '../test/builders.js';
import { findNamesByMatcher, SEARCH_FIXTURE } from '../test/searchFixture.js';

describe('substring matcher', () => {
  for (const [kind, query, expectedName] of [
    ['school', '서울 농 학교', '서울농학교'],
    ['school', '서울-농(학교)', '서울농학교'],
    ['school', '서울\u200b농학교', '서울농학교'],
    ['school', '서울농학교'.normalize('NFD'), '서울농학교'],
    ['school', 'hanbitSCHOOL', 'Hanbit School'],
    ['class', '군포E비즈니스', '군포e비즈니스고등학교'],
    ['class', '군포Ｅ비즈니스', '군포e비즈니스고등학교'],
    ['class', '창덕여중', '창덕여자중학교'],
    ['class', '부산공고', '부산공업고등학교'],
    ['class', '청주여상', '청주여자상업고등학교'],
    ['class', '서울사대부초', '서울대학교사범대학부설초등학교'],
    ['class', '서울대부설초', '서울대학교사범대학부설초등학교'],
    ['class', '부산교대부초', '부산교육대학교부설초등학교'],
    ['class', '전주교대부초', '전주교육대학교전주부설초등학교'],
    ['class', '부평초병설', '인천부평초등학교병설유치원'],
    ['class', '계양초 상야분교', '인천계양초등학교상야분교장'],
    ['class', '가람초교', '가람초등학교'],
  ]) {
    it(`finds ${expectedName} for "${query}"`, () => {
      assert.deepEqual(findNamesByMatcher(kind, query), { substring: [expectedName] });
    });
  }

  for (const [description, name] of [
    ['in NFD', '한빛학교'.normalize('NFD')],
    ['with a middle dot', '한빛ㆍ학교'],
    ['with a line break', '한빛\r\n학교'],
  ]) {
    it(`finds a name ${description}`, () => {
      const schools = [buildInstitution({ name }), buildInstitution({ name: '해솔학교' })];

      assert.deepEqual(findNamesByMatcher('school', '한빛학교', schools), { substring: [name] });
    });
  }

  it('does not match across two adjacent names', () => {
    assert.deepEqual(findNamesByMatcher('school', '교서울'), {});
  });
});

describe('composing matcher', () => {
  for (const [query, expectedName] of [
    ['ㅅㅇㄴㅎㄱ', '서울농학교'],
    ['ㅅㅇㄴㅎㄱ'.normalize('NFKD'), '서울농학교'],
    ['한빛ㅁ', '한빛맹학교'],
    ['서욺', '서울맹학교'],
    ['서욺ㅎㄱ', '서울맹학교'],
    ['ㅄ맹', '부산맹학교'],
    ['청줌', '청주맹학교'],
    ['애호', '서울애화학교'],
    ['서울ㄴ\u318d', '서울농학교'],
    ['서울ㄴ\u119e', '서울농학교'],
    ['서울ㄴ\u11a2', '서울농학교'],
  ]) {
    it(`finds ${expectedName} for "${query}"`, () => {
      assert.deepEqual(findNamesByMatcher('school', query), { composing: [expectedName] });
    });
  }

  it('does not match 선우 for "서우"', () => {
    assert.deepEqual(findNamesByMatcher('school', '서우'), {
      composing: ['서울농학교', '서울맹학교', '서울애화학교'],
    });
  });

  it('completes the last syllable of an abbreviation', () => {
    assert.deepEqual(findNamesByMatcher('class', '창덕옂'), { composing: ['창덕여자중학교'] });
  });
});

describe('area matcher', () => {
  for (const [kind, query, expectedNames] of [
    ['school', '충북 맹학교', ['청주맹학교']],
    ['school', '맹학교 충북', ['청주맹학교']],
    ['school', '서울시 종로구', ['서울농학교', '서울맹학교']],
    ['school', '가람동', ['한빛맹학교']],
    ['school', '배움로 7-1', ['한빛맹학교']],
    ['class', '강남 중학교', ['가람중학교', '나래중학교']],
    ['class', '중구 여중', ['창덕여자중학교']],
    ['class', '강남 중하', ['가람중학교', '나래중학교']],
    ['class', '강남 ㄴㄹ', ['나래중학교']],
    ['class', '강릉교동초', ['교동초등학교']],
    ['center', '마포구특수교육지원센터', ['서울서부특수교육지원센터']],
    ['center', '마포', ['서울서부특수교육지원센터']],
    ['school', '부산 특수학교', ['부산맹학교']],
    ['school', '부산특수학교', ['부산맹학교']],
    ['class', '노원구 특수학급', ['다솜중학교(분교)']],
    ['class', '가람초 특수반', ['가람초등학교']],
    ['center', '마포구 교육청', ['서울서부특수교육지원센터']],
    ['class', '전라북도', ['전주교육대학교전주부설초등학교']],
  ]) {
    it(`finds ${expectedNames.join(', ')} for "${query}"`, () => {
      assert.deepEqual(findNamesByMatcher(kind, query), { area: expectedNames });
    });
  }

  it('selects one of several equal names for "강릉 교동초"', () => {
    const searchIndex = createSearchIndex(SEARCH_FIXTURE);

    const matches = searchInstitutions(searchIndex, { kind: 'class', query: '강릉 교동초' });

    assert.deepEqual(
      matches.map((match) => match.address),
      ['강원특별자치도 강릉시 배움로 3'],
    );
  });

  it('finds all six centers of the region for "부산"', () => {
    assert.deepEqual(findNamesByMatcher('center', '부산'), {
      substring: ['부산특수교육지원센터'],
      area: [
        '남부특수교육지원센터',
        '동래특수교육지원센터',
        '북부특수교육지원센터',
        '서부특수교육지원센터',
        '해운대특수교육지원센터',
      ],
    });
  });

  it('does not match 남양주시 for "양주"', () => {
    assert.deepEqual(findNamesByMatcher('school', '양주'), { area: ['한빛맹학교'] });
  });

  it('prefers an area with a kind word to a similar name', () => {
    const schools = [buildInstitution({ name: '가온대학교부설특수학교' }), ...SEARCH_FIXTURE];

    assert.deepEqual(findNamesByMatcher('school', '부산특수학교', schools), {
      area: ['부산맹학교'],
    });
  });

  it('accepts 국립 before the name of a national school', () => {
    const schools = [buildInstitution({ ownership: 'national' })];

    assert.deepEqual(findNamesByMatcher('school', '국립한빛학교', schools), { area: ['한빛학교'] });
  });

  it('requires every word', () => {
    assert.deepEqual(findNamesByMatcher('class', '서울 강릉 교동초'), {});
  });
});

describe('similar matcher', () => {
  for (const [description, query] of [
    ['a wrong syllable', '서울애하학교'],
    ['a wrong first syllable', '사울애화학교'],
    ['a wrong last syllable', '서울애화학규'],
    ['a missing syllable', '서애화학교'],
    ['an extra syllable', '서울애화화학교'],
    ['an extra last syllable', '서울애화학교요'],
    ['a wrong syllable in a part of the name', '애하학교'],
  ]) {
    it(`accepts ${description}`, () => {
      assert.deepEqual(findNamesByMatcher('school', query), { similar: ['서울애화학교'] });
    });
  }

  it('rejects two wrong syllables', () => {
    assert.deepEqual(findNamesByMatcher('school', '서울에하학교'), {});
  });

  it('does not run below four syllables', () => {
    assert.deepEqual(findNamesByMatcher('school', '애하학'), {});
  });

  it('does not run when another matcher finds a match', () => {
    assert.deepEqual(findNamesByMatcher('school', '서울농학교'), { substring: ['서울농학교'] });
  });

  it('prefers whole names to parts of names', () => {
    const classes = ['가온초등학교', '나래초등학교'].map((name) => buildClass({ name }));

    assert.deepEqual(findNamesByMatcher('class', '가초등학교', classes), {
      similar: ['가온초등학교'],
    });
  });
});
