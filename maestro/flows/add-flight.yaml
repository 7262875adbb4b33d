# Not yet run on a device. Erases the app's data. Run it after 00:30 UTC: the flight is dated
# today, and the form refuses a time in the future.
appId: app.flarepath
name: A flight added by hand appears in the logbook
---
- runFlow: onboarding.yaml
- tapOn:
    id: tab-logbook
- tapOn:
    id: add-flight
- tapOn:
    id: add-by-hand
- tapOn:
    id: edit-fromIdent
- inputText: EDDS
- tapOn:
    id: edit-toIdent
- inputText: EDNY
- hideKeyboard
- tapOn:
    id: edit-takeoffAt
- inputText: '0000'
- hideKeyboard
- tapOn:
    id: edit-landingAt
- inputText: '0030'
- tapOn:
    id: save-flight
- assertVisible:
    id: flight-detail
- tapOn:
    id: back
- assertVisible: '.*EDDS → EDNY.*'
