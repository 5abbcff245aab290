appId: app.kinpact.mobile
name: The system's back gesture asks before it discards typed text
---
- runFlow: ../subflows/launch.yaml
- tapOn: { id: open-settings }
- tapOn: { id: field-displayName }
- inputText: Ana
- runFlow:
    when: { platform: Android }
    commands:
      - hideKeyboard
      - back
- runFlow:
    when: { platform: iOS }
    commands:
      - swipe: { start: '1%, 30%', end: '95%, 30%' }
- tapOn: { id: confirm-sheet-cancel }
- assertVisible: { id: save-display-name }
