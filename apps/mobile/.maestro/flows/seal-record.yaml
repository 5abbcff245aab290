# run-flows.mts provides JOIN_CODE and plays the other members.
appId: app.kinpact.mobile
name: A relative goes from the invitation link to a sealed record
---
- runFlow: ../subflows/launch.yaml
- openLink: kinpact://join/${JOIN_CODE}
- runFlow: ../subflows/confirm-link.yaml
- assertVisible: { id: join-round }
- runFlow: { file: ../subflows/tap.yaml, env: { ID: field-displayName } }
- inputText: Eli
- tapOn: { id: join-round }

- tapOn: { id: field-moneyText }
- inputText: '400'
- runFlow: { file: ../subflows/tap.yaml, env: { ID: grade-0-Good } }
- runFlow: { file: ../subflows/tap.yaml, env: { ID: grade-1-Excellent } }
- runFlow: { file: ../subflows/tap.yaml, env: { ID: grade-2-Fair } }
- tapOn: { id: commit }
- runFlow: { file: ../subflows/tap.yaml, env: { ID: confirm-sheet-confirm } }

- extendedWaitUntil:
    visible: { id: see-result }
    timeout: 60000
- tapOn: { id: see-result }
- assertVisible: { id: result-verdict }
- tapOn: { id: review-and-sign }
- extendedWaitUntil:
    visible: { id: sign-record }
    timeout: 60000
- tapOn: { id: sign-record }
- tapOn: { id: view-record }
- assertVisible: { id: screen-record }
- assertVisible: Sealed.*
