appId: kr.baeumgil.app
name: Save a class, delete it by a swipe and undo
---
- launchApp:
    clearState: true
- tapOn: '특수학급, .*'
- tapOn: '.+ 즐겨찾기'
- tapOn: '즐겨찾기'
- swipe:
    from:
      text: '.*(학교|유치원), .*'
    direction: LEFT
- tapOn: '.+ 삭제'
- tapOn: '되돌리기'
- assertVisible: '특수학급 1'
