appId: app.kinpact.mobile
---
- launchApp:
    clearState: true
    clearKeychain: true
# Clearing the state also makes a development build forget Metro's address.
- openLink: exp+kinpact://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081%2F%3FdisableOnboarding%3D1
- runFlow: confirm-link.yaml
- extendedWaitUntil:
    visible: { id: screen-decisions }
    timeout: 120000
