appId: kr.baeumgil.app
name: See the classes nearby
---
- setLocation:
    latitude: 37.5665
    longitude: 126.978
- launchApp:
    clearState: true
- tapOn: '특수학급, .*'
- tapOn: '지도'
- assertVisible: '3 km 안에 \d+곳이 있어요'
- assertVisible: '내 위치로 이동'
- tapOn: '목록으로 보기'
- assertVisible: '.*, [\d.]+ k?m, .*'
