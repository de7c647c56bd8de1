appId: kr.baeumgil.app
name: Find a school and share it
---
- launchApp:
    clearState: true
- tapOn: '특수학교, .*'
- tapOn: '청각장애'
- tapOn: '.*학교, .*청각장애.*'
- assertVisible: '장애 영역, .*청각장애.*'
- tapOn: '공유'
- assertVisible: '(?s).*주소: .*'
