appId: app.kinpact.mobile
name: A draft shows the total cost of its options
---
- runFlow: ../subflows/launch.yaml
- runFlow: ../subflows/create-draft.yaml
- tapOn: { id: compare-costs }
- assertVisible: { id: cost-row-1 }
- assertVisible: .*6.000.*
- assertVisible: Figures are entered by your family; not advice
