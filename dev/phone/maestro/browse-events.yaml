appId: app.cityvane
name: Browse this week's events and open one
---
- runFlow:
    file: subflows/open-premium-tab.yaml
    env:
      TAB: Events
- tapOn: This week
- tapOn:
    id: event-card
    index: 0
- assertVisible: View source
- scrollUntilVisible:
    element: Add to calendar
