# Not yet run on a device.
appId: app.ferah
name: A bell schedules alerts
---
- runFlow: subflows/onboard.yaml
- tapOn: Times
- tapOn: Alert for Fajr
- openLink: ferah://settings
- tapOn: Check my alerts
- assertVisible: .*Fajr.*
