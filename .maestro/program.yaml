# Not yet run on a device.
appId: app.ferah
name: A program allows one day at a time
---
- runFlow: subflows/onboard.yaml
- tapOn: Programs
- tapOn: Gratitude.*
- tapOn: Mark done
- assertVisible: Available tomorrow
