# Not yet run on a device.
appId: app.ferah
name: A link opens the calendar from a cold start
---
- runFlow: subflows/onboard.yaml
- stopApp
- openLink: ferah://calendar
- scrollUntilVisible:
    element: Supplication of the day
