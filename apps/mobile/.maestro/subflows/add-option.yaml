# Adds the option NAME, with MONTHLY_COST, to the open draft.
appId: app.kinpact.mobile
---
- runFlow: { file: tap.yaml, env: { ID: add-option } }
- tapOn: { id: field-name }
- inputText: ${NAME}
- pressKey: Enter
- tapOn: { id: field-monthly }
- inputText: ${MONTHLY_COST}
- tapOn: { id: save-option }
- assertVisible: { id: screen-decision-editor }
