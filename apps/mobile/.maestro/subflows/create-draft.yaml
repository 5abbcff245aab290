appId: app.kinpact.mobile
---
- tapOn: { id: new-decision }
- tapOn: { id: field-title }
- inputText: Care for Mom
- pressKey: Enter
- runFlow: { file: add-option.yaml, env: { NAME: Home aide, MONTHLY_COST: '500' } }
- runFlow: { file: add-option.yaml, env: { NAME: Day centre, MONTHLY_COST: '300' } }
