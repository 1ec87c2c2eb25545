appId: app.cityvane
name: Choose a topic and turn on the weekly notification
---
- runFlow:
    file: subflows/open-premium-tab.yaml
    env:
      TAB: Events
- tapOn: Topics and weekly notification
- assertVisible: Save
# The server keeps the topics of an earlier run.
- tapOn:
    text: Music
    checked: false
    optional: true
- scrollUntilVisible:
    element: Weekly notification
- tapOn: Weekly notification
- tapOn: Save
- assertVisible: Topics saved.
