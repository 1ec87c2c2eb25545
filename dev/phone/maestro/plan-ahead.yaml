appId: app.cityvane
name: Plan tomorrow evening
---
- runFlow:
    file: subflows/open-premium-tab.yaml
    env:
      TAB: Guide
- tapOn: Home
- tapOn: Plan ahead
- tapOn: Tomorrow
- tapOn: '19:00'
- tapOn: 'Plan for .*'
- assertVisible: Suggested then
- tapOn: Bars
- tapOn: Open then
- assertVisible: '.*, Bar, Open then, .*'
- tapOn: Back to now
- assertVisible: Open now
