import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { TextField } from '@/components/form/TextField'
import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useJoinSettlement, usePreviewInvite } from '@/hooks/useInvites'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { FormIntro } from '@/components/form/FormIntro'
import { InvitePreviewCard } from '@/screens/invites/InvitePreviewCard'
import { parseInviteCode } from '@/screens/invites/parseInviteCode'
import { hasErrorCode } from '@/services/http/ApiError'
import type { InvitePreview } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { requireOnline } from '@/utils/requireOnline'

const FIELDS_BY_ERROR_CODE = {
  INVITE_NOT_FOUND: 'code',
  INVITE_USED: 'code',
  INVITE_EXPIRED: 'code',
  INVITE_CANCELLED: 'code',
  INVITE_PREDATES_REVOCATION: 'code',
  ALREADY_MEMBER: 'code',
  BUYER_EXISTS: 'code',
  BUYER_CHANGE_FORBIDDEN: 'code',
  MEMBER_LIMIT_REACHED: 'code',
  SETTLEMENT_LIMIT_REACHED: 'code',
  SETTLEMENT_CANCELLED: 'code',
  RATE_LIMITED: 'code',
} as const

/** Refusals that another code for the same settlement and role would also get. */
const MEMBERSHIP_ERROR_CODES = [
  'ALREADY_MEMBER',
  'BUYER_EXISTS',
  'BUYER_CHANGE_FORBIDDEN',
  'MEMBER_LIMIT_REACHED',
  'SETTLEMENT_LIMIT_REACHED',
  'SETTLEMENT_CANCELLED',
] as const

const validateCode = (text: string): string | true => {
  if (text.trim() === '') return translate('members.join.codeRequired')

  return parseInviteCode(text) !== null || translate('members.join.codeInvalid')
}

export const JoinSettlementScreen = ({
  navigation,
  route,
}: RootScreenProps<'JoinSettlement'>): ReactElement => {
  const linkCode = route.params?.code ?? ''
  const form = useForm({ defaultValues: { code: linkCode } })
  const code = parseInviteCode(useWatch({ control: form.control, name: 'code' }))
  const [lastPreview, setLastPreview] = useState<InvitePreview>()
  const preview = lastPreview?.code === code ? lastPreview : undefined
  const [isMembershipRefused, setIsMembershipRefused] = useState(false)

  const showFieldError = (error: unknown): boolean => {
    setIsMembershipRefused(
      MEMBERSHIP_ERROR_CODES.some((errorCode) => hasErrorCode(error, errorCode)),
    )
    return createFieldErrorHandler(form, FIELDS_BY_ERROR_CODE)(error)
  }

  const lookup = usePreviewInvite({
    onSuccess: (invitePreview) => {
      Keyboard.dismiss()
      setLastPreview(invitePreview)
    },
    onError: showFieldError,
  })
  const join = useJoinSettlement({
    onSuccess: ({ id }) => navigation.replace('Settlement', { settlementId: id }),
    onError: (error) => {
      const isRefused = showFieldError(error)
      if (isRefused) setLastPreview(undefined)
      return isRefused
    },
  })

  const lookUpCode = useFormSubmit(
    form,
    (_values, reportFailure) => code && lookup.submit(code, reportFailure),
  )
  // Retry must not join with a code that was edited and has no preview yet.
  const joinWithCode = useFormSubmit(
    form,
    (_values, reportFailure) => code && (preview ? join : lookup).submit(code, reportFailure),
  )

  return (
    <FormScreen
      footer={
        !preview && (
          <OnlineButton
            label={translate('members.join.continue')}
            isLoading={lookup.isPending}
            onPress={lookUpCode}
          />
        )
      }
    >
      {!preview && (
        <FormIntro
          icon="vpn-key"
          heading={translate('members.join.heading')}
          body={translate('members.join.introduction')}
        />
      )}
      <TextField
        control={form.control}
        name="code"
        label={translate('members.join.code')}
        helperText={preview ? undefined : translate('members.join.codeHelp')}
        rules={{ validate: validateCode }}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={requireOnline(lookUpCode)}
        autoFocus={!linkCode}
      />
      {preview && (
        <InvitePreviewCard preview={preview} isJoining={join.isPending} onJoin={joinWithCode} />
      )}
      {!preview && !isMembershipRefused && (
        <FootNote icon="info-outline" text={translate('members.join.newCodeHelp')} />
      )}
    </FormScreen>
  )
}
