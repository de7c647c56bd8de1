appId: kr.baeumgil.app
name: Open the dialler from Details
---
- launchApp:
    clearState: true
- tapOn: '특수교육지원센터, .*'
- tapOn: '.*지원센터, .*교육(지원)?청'
- tapOn: '전화하기'
- assertNotVisible: '이 기기에서는 전화를 걸 수 없어요'
