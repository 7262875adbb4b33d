# Not yet run on a device. Erases the app's data. Needs a release build, which opens without
# the development launcher.
appId: app.flarepath
name: Onboarding leads to the map
---
- launchApp:
    clearState: true
    permissions:
      all: allow
# The first launch copies the aviation database.
- extendedWaitUntil:
    visible:
      id: onboarding-continue
    timeout: 60000
- tapOn:
    id: onboarding-continue
- runFlow:
    when:
      visible:
        id: allow-location
    commands:
      - tapOn:
          id: allow-location
- tapOn:
    id: onboarding-continue
- tapOn:
    id: accept-disclaimers
- assertVisible:
    id: open-direct-to
