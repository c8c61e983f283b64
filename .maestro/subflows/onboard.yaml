appId: app.ferah
---
- launchApp:
    clearState: true
    permissions:
      notifications: allow
- tapOn: English
- tapOn: Continue
- tapOn: Search for a city
- inputText: istanb
- tapOn: Istanbul.*Türkiye
- tapOn: Get started
- assertVisible: How do you feel\?
