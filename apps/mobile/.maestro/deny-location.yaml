appId: app.cityvane
name: A denied location permission opens the map picker
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions:
      all: deny
- tapOn: Continue
- tapOn:
    text: 'Don.t allow'
    optional: true
- assertVisible: '.*You need location or Premium.*'
- tapOn: See Premium
- assertVisible: Explore another city
