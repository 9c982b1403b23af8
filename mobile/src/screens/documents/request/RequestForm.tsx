import type { ReactElement } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { Section } from '@/components/layout/Section'
import { Notice } from '@/components/Notice'
import { useUser } from '@/context/SessionContext'
import { useDocumentTypeRule } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { DocumentTypeField } from '@/screens/documents/DocumentTypeField'
import { useRequestForm } from '@/screens/documents/request/useRequestForm'
import { listVacantRoles } from '@/screens/members/memberLookup'
import { AssigneeTiles } from '@/screens/tasks/AssigneeTiles'
import { DueFields } from '@/screens/tasks/DueFields'
import { InstructionsField } from '@/screens/tasks/InstructionsField'
import { ReminderPlanNotice } from '@/screens/tasks/ReminderPlanNotice'
import { listPrivateRoles } from '@/screens/tasks/privateRoles'
import { TaskFormFooter } from '@/screens/tasks/TaskFormFooter'
import { TaskVisibilityNote } from '@/screens/tasks/TaskVisibilityNote'
import { toAssignment } from '@/screens/tasks/vacantRoles'
import type { DocumentType, Settlement } from '@/types/api'

interface RequestFormProps {
  settlement: Settlement
  refusalId?: string
}

/** `Other` has no suggestion, because only the requester can say what they need. */
const suggestRequestTitle = (type: DocumentType | null): string =>
  type && type !== 'Other' ? translate(`documents.request.suggestedTitles.${type}`) : ''

export const RequestForm = ({ settlement, refusalId }: RequestFormProps): ReactElement => {
  const { form, refusal, submitForm } = useRequestForm(settlement, refusalId)
  const { control, getValues, setValue } = form
  const { isSubmitted } = form.formState
  const [type, assigneeId] = useWatch({ control, name: ['type', 'assigneeId'] })
  const typeRule = useDocumentTypeRule(type)
  const user = useUser()
  const visibleRoles = listPrivateRoles(settlement, assigneeId)

  const replaceSuggestedTitle = (newType: DocumentType): void => {
    const isTitleTyped = !['', suggestRequestTitle(type)].includes(getValues('title'))
    if (!isTitleTyped)
      setValue('title', suggestRequestTitle(newType), { shouldValidate: isSubmitted })
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <TaskFormFooter
            label={translate('documents.request.submit')}
            refusal={refusal}
            onPress={submitForm}
          />
        }
      >
        <DocumentTypeField onChange={replaceSuggestedTitle} />
        {settlement.role === 'Agent' &&
          typeRule?.defaultVisibleRoles.includes('Agent') === false && (
            <Notice
              tone="warning"
              icon="visibility-off"
              body={translate('documents.request.outsideDefaults')}
            />
          )}
        <DocumentTitleField />
        <InstructionsField />
        <AssigneeTiles
          members={settlement.members.filter(({ userId }) => userId !== user.id)}
          vacantRoles={listVacantRoles(settlement.members)}
          value={assigneeId}
          onChange={(value) => setValue('assigneeId', value, { shouldDirty: true })}
        />
        <Section title={translate('tasks.form.due')}>
          <DueFields settlementId={settlement.id} />
        </Section>
        <ReminderPlanNotice
          settlementId={settlement.id}
          kind="DocumentRequest"
          assigneeId={toAssignment(assigneeId, user.id).assigneeId}
        />
        <TaskVisibilityNote task={{ kind: 'DocumentRequest', isPrivate: true, visibleRoles }} />
      </FormScreen>
    </FormProvider>
  )
}
