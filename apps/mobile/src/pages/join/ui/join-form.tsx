import { parseJoinCode } from '@kinpact/protocol'
import { useFocusEffect } from 'expo-router'
import { useCallback, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { Button, FormDisplayNameField, Screen } from '@/shared/ui'
import { describeCodeError, type CodeError } from '../model/code-error'
import { useInvitation } from '../model/use-invitation'
import { useJoinForm } from '../model/use-join-form'
import { useLeaveJoin } from '../model/use-leave-join'
import { FrozenOptions } from './frozen-options'
import { InvitationCard } from './invitation-card'
import { JoinCodeField } from './join-code-field'
import { JoinIntroduction } from './join-introduction'

/** `linkedCode` is the unparsed code of the link that opened the screen, or ''. */
export function JoinForm({ linkedCode }: { linkedCode: string }): ReactNode {
  const { t } = useTranslation('join')
  const leaveJoin = useLeaveJoin()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const [joinCode, setJoinCode] = useState(() => parseJoinCode(linkedCode))
  const [codeError, setCodeError] = useState<CodeError | null>(
    linkedCode && !joinCode ? { message: t('incompleteCode') } : null,
  )
  const { data: invitation, error: lookupError, isFetching, refetch } = useInvitation(joinCode)
  const { control, isJoining, submitForm } = useJoinForm({
    onJoin: (roundId) => leaveJoin(`/round/${roundId}/declare`),
    onError: (error) => showCodeError(describeCodeError(error)),
  })

  useFocusEffect(
    useCallback(() => {
      if (invitation) Keyboard.dismiss()
      if (invitation?.isMember) leaveJoin(`/round/${invitation.roundId}`)
    }, [invitation, leaveJoin]),
  )

  function showCodeError(error: CodeError): void {
    setCodeError(error)
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  function handleCodeChange(nextJoinCode: string | null): void {
    setJoinCode(nextJoinCode)
    setCodeError(null)
  }

  function handleFind(): void {
    setCodeError(null)
    if (!joinCode) showCodeError({ message: t('incompleteCode') })
    else if (lookupError) void refetch()
  }

  function handleSubmit(): void {
    if (!invitation) return handleFind()
    setCodeError(null)
    submitForm(invitation.joinCode)
  }

  const shownCodeError = codeError ?? (lookupError && describeCodeError(lookupError))
  return (
    <Screen
      testID="screen-join"
      title={t('title')}
      subtitle={invitation ? undefined : t('subtitle')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={invitation ? t('join') : t('findRound')}
          isBusy={isFetching || isJoining}
          onPress={handleSubmit}
          testID={invitation ? 'join-round' : 'find-round'}
        />
      }
    >
      <JoinCodeField
        initialText={linkedCode}
        error={shownCodeError}
        hasPasteButton={!invitation}
        onChange={handleCodeChange}
        onPasteError={setCodeError}
        onSubmit={handleFind}
      />
      {!invitation && !shownCodeError && <JoinIntroduction />}
      {invitation && (
        <>
          <InvitationCard invitation={invitation} />
          <FormDisplayNameField control={control} name="displayName" />
          <FrozenOptions snapshot={invitation.snapshot} />
        </>
      )}
    </Screen>
  )
}
