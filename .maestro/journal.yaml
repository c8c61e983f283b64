# Not yet run on a device.
appId: app.ferah
name: A draft survives a killed app and can be saved
---
- runFlow: subflows/onboard.yaml
- tapOn: Journal
- tapOn: New entry
- inputText: Written before the restart
- stopApp
- openLink: ferah://journal/new
- assertVisible: Written before the restart
- tapOn: Save
- tapOn: Journal
- assertVisible: .*Written before the restart.*
