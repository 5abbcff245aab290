appId: app.kinpact.mobile
name: An organizer opens a round and gets its code
---
- runFlow: ../subflows/launch.yaml
- runFlow: ../subflows/create-draft.yaml
- tapOn: { id: open-round }
- tapOn: { id: field-displayName }
- inputText: Ana
- pressKey: Enter
- runFlow: { file: ../subflows/tap.yaml, env: { ID: deadline-oneWeek } }
- tapOn: { id: confirm-open-round }
- assertVisible: { id: join-code }
- tapOn: { id: continue-to-round }
- assertVisible: { id: give-answers }
