appId: kr.baeumgil.app
name: Find the support centre of a district
---
- launchApp:
    clearState: true
- scrollUntilVisible:
    element: '처음이신가요.*'
- tapOn: '처음이신가요.*'
- scrollUntilVisible:
    element: '우리 동네 지원센터 찾기'
- tapOn: '우리 동네 지원센터 찾기'
- tapOn: '서울'
- tapOn: '노원구'
- assertVisible: '서울 노원구 담당 지원센터'
- assertVisible: '.+에 전화하기'
