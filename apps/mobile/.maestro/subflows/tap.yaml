# Scrolls to the element ID and taps it.
appId: app.kinpact.mobile
---
- scrollUntilVisible:
    element: { id: '${ID}' }
    centerElement: true
- tapOn: { id: '${ID}' }
