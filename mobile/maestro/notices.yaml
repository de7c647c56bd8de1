appId: kr.baeumgil.app
name: Turn on regional notices
---
- launchApp:
    clearState: true
- tapOn: '설정'
- tapOn: '지역 소식 알림'
- assertVisible: '먼저 지역을 골라 주세요'
- tapOn: '서울'
- assertVisible: '내 지역, 서울'
- assertNotVisible: '알림 권한이 없어서.*'
- tapOn: '찾기'
- tapOn: '소식(, .*)?'
- scrollUntilVisible:
    element: '새 소식 확인'
- tapOn: '새 소식 확인'
- assertVisible: '최신 소식을 확인했어요'
