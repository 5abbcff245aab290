# iOS may ask before it opens a link in the app.
appId: app.kinpact.mobile
---
- runFlow:
    when:
      platform: iOS
      visible: Open in .*
    commands:
      - tapOn: Open
