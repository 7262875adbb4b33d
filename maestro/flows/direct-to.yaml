# Not yet run on a device. Erases the app's data.
appId: app.flarepath
name: A Direct-To target survives a restart
---
- runFlow: onboarding.yaml
- tapOn:
    id: open-direct-to
- tapOn:
    id: search-input
- inputText: EDDS
- tapOn:
    id: direct-to-EDDS
- assertVisible:
    id: direct-to-bar
- launchApp
- assertVisible:
    id: direct-to-bar
- tapOn:
    id: cancel-direct-to
- assertNotVisible:
    id: direct-to-bar
