# Not yet run on a device.
appId: app.ferah
name: A mood gives a text that can be shared
---
- runFlow: subflows/onboard.yaml
- tapOn: How do you feel\?
- tapOn: Anxiety
- tapOn: Another
- tapOn: Share
- assertVisible: Share image
- tapOn: Share image
- takeScreenshot: out/maestro/share-sheet
